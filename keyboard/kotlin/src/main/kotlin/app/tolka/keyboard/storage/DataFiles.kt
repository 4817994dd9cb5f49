package app.tolka.keyboard.storage

import java.io.File
import java.io.RandomAccessFile
import java.nio.ByteBuffer
import java.nio.channels.FileChannel

/** Read-only access to the files of keyboard/data. */
fun interface DataFiles {
    /** Memory-maps the file at the relative [path], or returns null when it does not exist. */
    fun map(path: String): ByteBuffer?
}

/** Returns the UTF-8 content of the file at [path], which must exist. */
fun DataFiles.readText(path: String): String =
    Charsets.UTF_8.decode(checkNotNull(map(path)) { "keyboard data file $path is missing" }).toString()

class DirectoryDataFiles(private val directory: File) : DataFiles {
    override fun map(path: String): ByteBuffer? {
        val file = File(directory, path).takeIf { it.isFile } ?: return null
        return RandomAccessFile(file, "r").use { it.channel.map(FileChannel.MapMode.READ_ONLY, 0, it.length()) }
    }
}
