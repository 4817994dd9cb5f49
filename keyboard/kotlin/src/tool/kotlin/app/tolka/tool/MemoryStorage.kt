package app.tolka.tool

import app.tolka.keyboard.storage.PrivateStorage

class MemoryStorage : PrivateStorage {
    val files = mutableMapOf<String, String>()

    override fun read(name: String): String? = files[name]

    override fun write(
        name: String,
        text: String,
    ) {
        files[name] = text
    }

    override fun clear() = files.clear()
}
