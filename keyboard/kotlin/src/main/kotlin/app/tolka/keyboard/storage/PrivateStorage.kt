package app.tolka.keyboard.storage

/** Small named text files that only the keyboard reads. */
interface PrivateStorage {
    fun read(name: String): String?

    fun write(name: String, text: String)
}
