package app.tolka.shared.support

import app.tolka.shared.DocumentStore
import java.io.IOException
import java.util.concurrent.ConcurrentHashMap

class MemoryDocumentStore : DocumentStore {
    private val documents = ConcurrentHashMap<String, String>()
    var isReadOnly = false

    override fun read(name: String): String? = documents[name]

    override fun write(name: String, text: String) {
        if (isReadOnly) throw IOException("the store is read-only")
        documents[name] = text
    }

    override fun remove(name: String) {
        documents.remove(name)
    }

    override fun listNames(): List<String> = documents.keys.sorted()
}
