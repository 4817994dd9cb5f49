package app.tolka.shared

import com.google.gson.Gson
import com.google.gson.JsonElement
import com.google.gson.JsonParseException
import java.io.IOException

/**
 * The keyboard's side of the documents that it shares with the app. Each document is the JSON
 * `{version, userId, value}`; src/services/sharedDocuments.js is the app's side.
 */
class SharedStore(val documents: DocumentStore, private val secrets: DocumentStore) {
    private class Envelope(val version: Int, val userId: String?, val value: JsonElement?)

    private val gson = Gson()
    private var cachedStateText: String? = null
    private var cachedState: SharedState? = null

    /** Returns null until the app has published a signed-in user. `quota` includes the keyboard's own usage. */
    @Synchronized
    fun readState(): SharedState? {
        val text = documents.read(STATE)
        if (text != cachedStateText) {
            cachedStateText = text
            cachedState = decode<SharedState>(text)
        }
        val state = cachedState ?: return null
        val quota = decode<Quota>(documents.read(QUOTA), state.userId) ?: return state
        return state.copy(quota = quota.mergeWith(state.quota))
    }

    fun readCredentials(): Credentials? = decode(secrets.read(CREDENTIALS))

    fun readPrefs(): KeyboardPrefs = decode(documents.read(PREFS)) ?: KeyboardPrefs()

    /** Applies `change` to the stored prefs, so that the app's changes to other fields are kept. */
    @Synchronized
    fun updatePrefs(change: (KeyboardPrefs) -> KeyboardPrefs): KeyboardPrefs =
        change(readPrefs()).also { write(PREFS, it, userId = null) }

    /** Records the `quota` of a response that was sent to `userId`. */
    @Synchronized
    fun saveQuota(quota: Quota, userId: String) {
        val state = readState()
        if (state?.userId == userId && quota.mergeWith(state.quota) != state.quota) {
            write(QUOTA, quota.mergeWith(state.quota), userId)
        }
    }

    /** Returns whether `row` was queued. It is not while history is off or nobody is signed in. */
    fun addInboxRow(row: InboxRow): Boolean {
        val state = readState() ?: return false
        return state.isHistoryEnabled && write(getInboxName(row.id), row, state.userId)
    }

    fun removeInboxRow(id: String) = documents.remove(getInboxName(id))

    private fun getInboxName(id: String) = "inbox-$id.json"

    /** Returns null for a document that is absent, malformed, of a later version, or of a user other than `userId`. */
    private inline fun <reified T> decode(text: String?, userId: String? = null): T? = try {
        gson.fromJson(text, Envelope::class.java)
            ?.takeIf { it.version in 1..VERSION && (userId == null || it.userId == userId) }
            ?.let { gson.fromJson(it.value, T::class.java) }
    } catch (_: JsonParseException) {
        null
    }

    /** Returns false if storage is full or unavailable, which must not interrupt typing. */
    private fun write(name: String, value: Any, userId: String?): Boolean = try {
        documents.write(name, gson.toJson(Envelope(VERSION, userId, gson.toJsonTree(value))))
        true
    } catch (_: IOException) {
        false
    }

    companion object {
        const val VERSION = 1
        const val STATE = "state.json"
        const val PREFS = "prefs.json"
        const val QUOTA = "quota.json"
        const val CREDENTIALS = "credentials.json"
    }
}
