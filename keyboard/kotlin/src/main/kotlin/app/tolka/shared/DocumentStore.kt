package app.tolka.shared

import java.io.IOException

/** Named text documents. A reader sees either all of a write or none of it. */
interface DocumentStore {
    /** Returns null if the document is absent. */
    fun read(name: String): String?

    @Throws(IOException::class)
    fun write(name: String, text: String)

    fun remove(name: String)

    fun listNames(): List<String>
}
