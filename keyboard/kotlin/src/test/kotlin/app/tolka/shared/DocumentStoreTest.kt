package app.tolka.shared

import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertNull
import org.junit.Assert.assertThrows
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder
import javax.crypto.spec.SecretKeySpec

class DocumentStoreTest {
    @get:Rule
    val temporaryFolder = TemporaryFolder()

    private val store by lazy { DirectoryStore(temporaryFolder.root.resolve("documents")) }

    private fun createEncryptedStore(keyByte: Byte) =
        EncryptedStore(store) { SecretKeySpec(ByteArray(32) { keyByte }, "AES") }

    @Test
    fun `replaces a document`() {
        store.write("a.json", "first text")

        store.write("a.json", "二")

        assertEquals("二", store.read("a.json"))
        assertEquals(listOf("a.json"), store.listNames())
    }

    @Test
    fun `removes a document`() {
        store.write("a.json", "text")

        store.remove("a.json")

        assertNull(store.read("a.json"))
    }

    @Test
    fun `rejects a name that is a path`() {
        assertThrows(IllegalArgumentException::class.java) { store.write("../a.json", "text") }
    }

    @Test
    fun `an encrypted document is readable with its key and not stored as text`() {
        createEncryptedStore(1).write("a.json", "refresh-token")

        assertEquals("refresh-token", createEncryptedStore(1).read("a.json"))
        assertFalse("refresh-token" in store.read("a.json").orEmpty())
    }

    @Test
    fun `an encrypted document reads as absent after its key is lost`() {
        createEncryptedStore(1).write("a.json", "refresh-token")

        assertNull(createEncryptedStore(2).read("a.json"))
    }
}
