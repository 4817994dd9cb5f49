package app.tolka.keyboard.suggestions

import app.tolka.keyboard.storage.DataFiles
import java.nio.ByteOrder

/** A memory-mapped trie of words and costs. keyboard/tools/dictionaries/dictionaryFormat.mjs defines the format. */
internal class WordDictionary(dataFiles: DataFiles, name: String) {
    private val buffer =
        checkNotNull(dataFiles.map("dictionaries/$name.bin")) { "dictionary $name is missing" }
            .order(ByteOrder.LITTLE_ENDIAN)

    init {
        check(buffer.getInt(VERSION_OFFSET) == VERSION) { "dictionary $name is not in format version $VERSION" }
    }

    fun getLetter(node: Int): Char = buffer.getChar(getOffset(node))

    /** The cost of the word that ends at [node] if it is at most [MAX_WORD_COST], and otherwise a marker. */
    fun getValue(node: Int): Int = readByte(getOffset(node) + 2)

    /** The lowest value in the subtree of [node]. Siblings are in ascending order of it. */
    fun getLowestValue(node: Int): Int = readByte(getOffset(node) + 3)

    fun getFirstChild(node: Int): Int = buffer.getInt(getOffset(node) + 4) and 0xFFFFFF

    fun getChildCount(node: Int): Int = readByte(getOffset(node) + 7)

    /** Returns the cost of exactly [word], or null when it is absent or blocked. */
    fun findCost(word: String): Int? = findValue(word).takeIf { it <= MAX_WORD_COST }

    /** Whether [lowerCaseWord] is a slur or an obscenity. */
    fun isBlocked(lowerCaseWord: String): Boolean = findValue(lowerCaseWord) in BLOCKED_WORD..BLOCKED_PREFIX

    private fun findValue(word: String): Int {
        var node = ROOT
        for (letter in word) {
            val firstChild = getFirstChild(node)
            node =
                (firstChild until firstChild + getChildCount(node)).find { getLetter(it) == letter } ?: return NO_WORD
            if (getValue(node) == BLOCKED_PREFIX) break
        }
        return getValue(node)
    }

    private fun getOffset(node: Int) = HEADER_SIZE + node * NODE_SIZE

    private fun readByte(offset: Int) = buffer.get(offset).toInt() and 0xFF

    companion object {
        const val ROOT = 0
        const val MAX_WORD_COST = 252
        private const val BLOCKED_WORD = 253
        private const val BLOCKED_PREFIX = 254
        private const val NO_WORD = 255
        private const val VERSION = 1
        private const val VERSION_OFFSET = 4
        private const val HEADER_SIZE = 8
        private const val NODE_SIZE = 8
    }
}
