package app.tolka.shared

import java.util.UUID

/** A translation that waits for the app to add it to History. */
data class InboxRow(
    val id: String = UUID.randomUUID().toString(),
    val kind: String,
    val sourceLang: String,
    val detectedLang: String? = null,
    val targetLang: String,
    val sourceText: String,
    val resultText: String,
    val createdAtMs: Long,
)
