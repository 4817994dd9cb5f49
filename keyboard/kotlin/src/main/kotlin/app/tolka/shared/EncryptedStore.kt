package app.tolka.shared

import java.io.IOException
import javax.crypto.Cipher
import javax.crypto.SecretKey
import javax.crypto.spec.GCMParameterSpec

/** Stores each document in `store` as hexadecimal AES-GCM ciphertext, after its initialization vector. */
@OptIn(ExperimentalStdlibApi::class)
class EncryptedStore(private val store: DocumentStore, private val getKey: () -> SecretKey) : DocumentStore by store {
    /** Returns null if the key is lost or the ciphertext is damaged; the app writes the document again at launch. */
    override fun read(name: String): String? = runCatching {
        val bytes = store.read(name)?.hexToByteArray() ?: return null
        val cipher = Cipher.getInstance(TRANSFORMATION)
        cipher.init(Cipher.DECRYPT_MODE, getKey(), GCMParameterSpec(TAG_BIT_COUNT, bytes, 0, IV_BYTE_COUNT))
        cipher.doFinal(bytes, IV_BYTE_COUNT, bytes.size - IV_BYTE_COUNT).decodeToString()
    }.getOrNull()

    override fun write(name: String, text: String) {
        val bytes = runCatching {
            val cipher = Cipher.getInstance(TRANSFORMATION)
            cipher.init(Cipher.ENCRYPT_MODE, getKey())
            cipher.iv + cipher.doFinal(text.toByteArray())
        }.getOrElse { throw IOException("document $name could not be encrypted", it) }
        store.write(name, bytes.toHexString())
    }

    private companion object {
        const val TRANSFORMATION = "AES/GCM/NoPadding"
        const val IV_BYTE_COUNT = 12
        const val TAG_BIT_COUNT = 128
    }
}
