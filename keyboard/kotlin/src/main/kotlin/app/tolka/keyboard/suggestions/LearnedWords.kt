package app.tolka.keyboard.suggestions

import app.tolka.keyboard.storage.PrivateStorage

/**
 * How often the user has typed each word, alone and after each previous word.
 * Stored as a version line followed by lines of `previousWord<TAB>word<TAB>count`.
 */
internal class LearnedWords(private val storage: PrivateStorage, languageCode: String) {
    private val fileName = "words-$languageCode.tsv"
    private val counts = HashMap<String, HashMap<String, Int>>()
    private var entryCount = 0
    private var hasChanges = false

    init {
        val lines = storage.read(fileName).orEmpty().split('\n')
        for (line in if (lines[0] == VERSION) lines.drop(1) else emptyList()) {
            val fields = line.split('\t')
            if (fields.size == 3) addCount(fields[0], fields[1], fields[2].toIntOrNull() ?: 0)
        }
    }

    /** The count of each word that followed [previousWord], or of every word for [ANY_WORD]. */
    fun getCounts(previousWord: String): Map<String, Int> = counts[previousWord].orEmpty()

    /** Adds [increment], which is negative to retract a use, to the counts of [word]. */
    fun record(word: String, previousWord: String, increment: Int) {
        addCount(ANY_WORD, word, increment)
        if (previousWord != ANY_WORD) addCount(previousWord, word, increment.coerceAtMost(1))
        while (entryCount > MAX_ENTRY_COUNT) halveCounts()
        hasChanges = true
    }

    fun save() {
        if (!hasChanges) return
        val lines = counts.flatMap { (previousWord, words) -> words.map { "$previousWord\t${it.key}\t${it.value}" } }
        storage.write(fileName, (listOf(VERSION) + lines).joinToString("\n"))
        hasChanges = false
    }

    private fun addCount(previousWord: String, word: String, increment: Int) {
        val words = counts.getOrPut(previousWord) { HashMap() }
        val count = (words[word] ?: 0) + increment
        entryCount -= words.size
        if (count > 0) words[word] = minOf(count, MAX_COUNT) else words.remove(word)
        entryCount += words.size
        if (words.isEmpty()) counts.remove(previousWord)
    }

    /** Bounds the size, and lets recent habits outweigh old ones. */
    private fun halveCounts() {
        for ((previousWord, words) in counts.toList()) {
            for ((word, count) in words.toList()) addCount(previousWord, word, count / 2 - count)
        }
    }

    companion object {
        const val ANY_WORD = ""
        private const val VERSION = "1"
        private const val MAX_ENTRY_COUNT = 10_000
        private const val MAX_COUNT = 1_000
    }
}
