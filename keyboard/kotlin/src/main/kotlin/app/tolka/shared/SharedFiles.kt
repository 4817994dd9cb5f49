package app.tolka.shared

import java.io.ByteArrayOutputStream
import java.io.File
import java.io.IOException
import java.io.InputStream
import java.io.OutputStream
import java.nio.ByteBuffer
import java.nio.charset.CharacterCodingException
import java.util.UUID

/** Reads the files that other apps share, and keeps temporary copies in `directory`. */
class SharedFiles(private val directory: File, private val maxCopyByteCount: Int = 100_000_000) {
    /** Returns null unless `input` is UTF-8, or UTF-16 with a byte-order mark. */
    fun readText(input: InputStream): String? {
        val bytes = ByteArrayOutputStream().also { copyAtMost(MAX_TEXT_BYTE_COUNT, input, it) }.toByteArray()
        val isUtf16 = bytes.take(2).map(Byte::toInt) in UTF_16_BYTE_ORDER_MARKS
        val decoder = (if (isUtf16) Charsets.UTF_16 else Charsets.UTF_8).newDecoder()
        return try {
            decoder.decode(ByteBuffer.wrap(bytes)).toString().removePrefix("\uFEFF").takeIf { '\u0000' !in it }
        } catch (_: CharacterCodingException) {
            null
        }
    }

    /** A copy that fails is deleted. */
    fun createCopy(input: InputStream, extension: String): File {
        directory.mkdirs()
        val file = File(directory, "${UUID.randomUUID()}.$extension")
        try {
            file.outputStream().use { copyAtMost(maxCopyByteCount, input, it) }
        } catch (exception: IOException) {
            file.delete()
            throw exception
        }
        return file
    }

    fun deleteCopy(name: String) {
        directory.listFiles()?.find { it.name == name }?.delete()
    }

    fun deleteAllCopies() {
        directory.deleteRecursively()
    }

    private fun copyAtMost(maxByteCount: Int, input: InputStream, output: OutputStream) {
        val buffer = ByteArray(64 * 1024)
        var totalByteCount = 0
        while (true) {
            val byteCount = input.read(buffer)
            if (byteCount == -1) return
            totalByteCount += byteCount
            if (totalByteCount > maxByteCount) throw IOException("the file is larger than $maxByteCount bytes")
            output.write(buffer, 0, byteCount)
        }
    }

    companion object {
        const val MAX_TEXT_BYTE_COUNT = 1_000_000
        private val UTF_16_BYTE_ORDER_MARKS = listOf(listOf(-1, -2), listOf(-2, -1))
    }
}
