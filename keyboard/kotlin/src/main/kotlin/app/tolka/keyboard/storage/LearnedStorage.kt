package app.tolka.keyboard.storage

import app.tolka.shared.DocumentStore
import java.io.IOException

private const val RESET_TIME_NAME = "reset-time"

/** Keeps learned words and recent emoji in [documents]. */
internal class LearnedStorage(private val documents: DocumentStore) : PrivateStorage {
    override fun read(name: String): String? = documents.read(name)

    override fun write(name: String, text: String) = documents.writeIfPossible(name, text)

    override fun clear() = documents.listNames().forEach(documents::remove)

    /** Erases everything when the app's [resetTimeMs] is new, and returns whether it did. */
    fun applyReset(resetTimeMs: Long): Boolean {
        if ((read(RESET_TIME_NAME) ?: "0") == resetTimeMs.toString()) return false
        clear()
        write(RESET_TIME_NAME, resetTimeMs.toString())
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
