package app.tolka.tool

import app.tolka.keyboard.storage.PrivateStorage
import app.tolka.shared.DocumentStore
import java.util.concurrent.ConcurrentHashMap

class MemoryStorage :
    PrivateStorage,
    DocumentStore {
    val files: MutableMap<String, String> = ConcurrentHashMap()

    override fun read(name: String): String? = files[name]

    override fun write(name: String, text: String) {
        files[name] = text
    }

    override fun remove(name: String) {
        files.remove(name)
    }

    override fun listNames(): List<String> = files.keys.sorted()
}
