package app.tolka.shared

import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertNull
import org.junit.Assert.assertThrows
import org.junit.Assert.assertTrue
import org.junit.Rule
import org.junit.Test
import org.junit.rules.TemporaryFolder
import java.io.IOException

class SharedFilesTest {
    @get:Rule
    val temporaryFolder = TemporaryFolder()

    private val directory by lazy { temporaryFolder.newFolder("shares") }
    private val files by lazy { SharedFiles(directory, maxCopyByteCount = 4) }

    @Test
    fun `removes a UTF-8 byte-order mark`() {
        assertEquals("día", files.readText("\uFEFFdía".byteInputStream()))
    }

    @Test
    fun `reads little-endian UTF-16`() {
        assertEquals("あ", files.readText("\uFEFFあ".byteInputStream(Charsets.UTF_16LE)))
    }

    @Test
    fun `does not read a legacy encoding as garbled text`() {
        assertNull(files.readText("día".byteInputStream(Charsets.ISO_8859_1)))
    }

    @Test
    fun `refuses a text file over the size limit`() {
        val input = "a".repeat(SharedFiles.MAX_TEXT_BYTE_COUNT + 1).byteInputStream()

        assertThrows(IOException::class.java) { files.readText(input) }
    }

    @Test
    fun `deletes a copy by name`() {
        val file = files.createCopy("1234".byteInputStream(), "jpg")
        assertEquals("1234", file.readText())

        files.deleteCopy(file.name)

        assertFalse(file.exists())
    }

    @Test
    fun `deletes nothing outside its directory`() {
        val otherFile = temporaryFolder.newFile("other")

        files.deleteCopy("../other")

        assertTrue(otherFile.exists())
    }

    @Test
    fun `leaves no partial copy of a file over the size limit`() {
        assertThrows(IOException::class.java) { files.createCopy("12345".byteInputStream(), "jpg") }

        assertEquals(0, directory.list()?.size)
    }
}
