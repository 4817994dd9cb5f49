package app.tolka.shared

import app.tolka.shared.support.MemoryDocumentStore
import app.tolka.shared.support.createSharedState
import app.tolka.shared.support.getRepositoryFile
import app.tolka.shared.support.publish
import com.google.gson.Gson
import com.google.gson.JsonParser
import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertNull
import org.junit.Test

class SharedStoreTest {
    private val documents = MemoryDocumentStore()
    private val store = SharedStore(documents, MemoryDocumentStore())
    private val state = createSharedState()
    private val row = InboxRow("row-1", "keyboard", "en", null, "es", "hello", "hola", createdAtMs = 1)

    @Test
    fun `has no state before the app has run`() {
        assertNull(store.readState())
    }

    @Test
    fun `ignores a document of a later version`() {
        documents.write(SharedStore.PREFS, """{"version": 2, "value": {"translateOn": true}}""")

        assertEquals(KeyboardPrefs(), store.readPrefs())
    }

    @Test
    fun `ignores a malformed document`() {
        documents.write(SharedStore.STATE, "{")

        assertNull(store.readState())
    }

    @Test
    fun `default prefs equal the shared vector`() {
        val json = getRepositoryFile("keyboard/test-vectors/shared/default-prefs.json").readText()

        assertEquals(Gson().fromJson(json, KeyboardPrefs::class.java), KeyboardPrefs())
    }

    @Test
    fun `an update keeps a field that the app changed`() {
        documents.publish(SharedStore.PREFS, mapOf("vietnameseMethod" to "vni"))

        store.updatePrefs { it.copy(translateOn = true) }

        assertEquals(KeyboardPrefs(translateOn = true, vietnameseMethod = VietnameseMethod.VNI), store.readPrefs())
    }

    @Test
    fun `state includes usage that the app has not seen`() {
        documents.publish(SharedStore.STATE, state.copy(quota = Quota("2027-01-11", 7, 2)))

        store.saveQuota(Quota("2027-01-11", 8, 0), state.userId)

        assertEquals(Quota("2027-01-11", 8, 2), store.readState()?.quota)
    }

    @Test
    fun `usage does not follow to another user`() {
        documents.publish(SharedStore.STATE, state)
        store.saveQuota(Quota("2027-01-11", 8, 0), state.userId)

        documents.publish(SharedStore.STATE, state.copy(userId = "user-2"))

        assertNull(store.readState()?.quota)
    }

    @Test
    fun `queues a row under the current user`() {
        documents.publish(SharedStore.STATE, state)

        store.addInboxRow(row)

        val document = JsonParser.parseString(documents.read("inbox-row-1.json")).asJsonObject
        assertEquals(state.userId, document["userId"].asString)
        assertEquals(row, Gson().fromJson(document["value"], InboxRow::class.java))
    }

    @Test
    fun `queues nothing while history is off`() {
        documents.publish(SharedStore.STATE, state.copy(isHistoryEnabled = false))

        store.addInboxRow(row)

        assertEquals(listOf(SharedStore.STATE), documents.listNames())
    }

    @Test
    fun `reports a failed write without throwing`() {
        documents.publish(SharedStore.STATE, state)
        documents.isReadOnly = true

        assertFalse(store.addInboxRow(row))
    }
}
