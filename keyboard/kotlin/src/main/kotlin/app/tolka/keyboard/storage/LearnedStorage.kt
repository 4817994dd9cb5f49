package app.tolka.keyboard.storage

import app.tolka.shared.DocumentStore
import java.io.IOException

private const val RESET_TIME_NAME = "reset-time"

/** Keeps learned words and recent emoji in [documents]. */
internal class LearnedStorage(private val documents: DocumentStore) : PrivateStorage {
    private val transientTexts = mutableMapOf<String, String>()

    /** While false, what is written stays in memory until [discardTransientTexts]. */
    var isPersistent = true

    override fun read(name: String): String? = transientTexts[name] ?: documents.read(name)

    override fun write(name: String, text: String) {
        if (isPersistent) documents.writeIfPossible(name, text) else transientTexts[name] = text
    }

    fun discardTransientTexts() = transientTexts.clear()

    /** Erases everything when the app's [resetTimeMs] is new, and returns whether it did. */
    fun applyReset(resetTimeMs: Long): Boolean {
        if ((read(RESET_TIME_NAME) ?: "0") == resetTimeMs.toString()) return false
        documents.listNames().forEach(documents::remove)
        documents.writeIfPossible(RESET_TIME_NAME, resetTimeMs.toString())
        return true
    }
}

internal fun DocumentStore.writeIfPossible(name: String, text: String) {
    try {
        write(name, text)
    } catch (_: IOException) {
        // Full storage must not interrupt typing.
    }
}
