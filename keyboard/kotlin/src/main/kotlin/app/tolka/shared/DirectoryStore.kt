package app.tolka.shared

import java.io.File
import java.io.FileNotFoundException
import java.io.FileOutputStream
import java.io.IOException

/** Keeps each document in one file of `directory`. */
class DirectoryStore(private val directory: File) : DocumentStore {
    override fun read(name: String): String? = try {
        getFile(name).readText()
    } catch (_: FileNotFoundException) {
        null
    }

    @Synchronized
    override fun write(name: String, text: String) {
        val file = getFile(name)
        val temporaryFile = File(directory, ".$name")
        directory.mkdirs()
        FileOutputStream(temporaryFile).use { stream ->
            stream.write(text.toByteArray())
            stream.fd.sync()
        }
        if (!temporaryFile.renameTo(file)) throw IOException("document $name could not be replaced")
    }

    override fun remove(name: String) {
        getFile(name).delete()
    }

    override fun listNames(): List<String> = directory.list().orEmpty().filter(NAME_PATTERN::matches).sorted()

    private fun getFile(name: String): File {
        require(NAME_PATTERN.matches(name)) { "document name \"$name\" does not match $NAME_PATTERN" }
        return File(directory, name)
    }

    private companion object {
        val NAME_PATTERN = Regex("[A-Za-z0-9][A-Za-z0-9._-]*")
    }
}
