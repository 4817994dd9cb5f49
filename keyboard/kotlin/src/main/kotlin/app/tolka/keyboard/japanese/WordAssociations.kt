package app.tolka.keyboard.japanese

import app.tolka.keyboard.storage.DataFiles
import java.nio.ByteOrder

/** Which words occur together in compounds. keyboard/tools/japanese/encodeAssociations.mjs defines the format. */
internal class WordAssociations(dataFiles: DataFiles) {
    private val hashes =
        checkNotNull(dataFiles.map(PATH)) { "$PATH is missing" }.order(ByteOrder.LITTLE_ENDIAN).asIntBuffer()

    fun areAssociated(text: String, otherText: String): Boolean = TOKEN.findAll(text).any { token ->
        TOKEN.findAll(otherText).any { containsHash(hashPair(token.value, it.value)) }
    }

    private fun hashPair(token: String, otherToken: String): UInt =
        "${minOf(token, otherToken)} ${maxOf(token, otherToken)}"
            .fold(FNV_OFFSET_BASIS) { hash, unit -> (hash xor unit.code.toUInt()) * FNV_PRIME }

    private fun containsHash(hash: UInt): Boolean {
        var low = 0
        var high = hashes.limit()
        while (low < high) {
            val middle = (low + high) / 2
            val value = hashes[middle].toUInt()
            if (value == hash) return true
            if (value < hash) low = middle + 1 else high = middle
        }
        return false
    }

    private companion object {
        const val PATH = "japanese/associations.bin"
        const val FNV_OFFSET_BASIS = 0x811c9dc5u
        const val FNV_PRIME = 0x01000193u
        val TOKEN = Regex("[\u4e00-\u9fff]{1,2}|[\u30a1-\u30fc]{3,}")
    }
}
