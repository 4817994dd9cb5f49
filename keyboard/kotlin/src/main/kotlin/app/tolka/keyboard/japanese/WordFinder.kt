package app.tolka.keyboard.japanese

/** Finds the words that occur in [reading]. Words that [history] holds cost less. */
internal class WordFinder(
    private val dictionary: JapaneseDictionary,
    private val history: ConversionHistory?,
    val reading: String,
) {
    private val codes = IntArray(reading.length) { getReadingCode(reading[it]) }

    /** Returns the words that begin at [start]; there is at least one. */
    fun findWords(start: Int): List<LatticeWord> {
        val words = ArrayList<LatticeWord>()
        var records = 0 until dictionary.recordCount
        for (end in start + 1..reading.length) {
            records = dictionary.narrowRecords(records, end - start - 1, codes[end - 1])
            if (records.isEmpty()) break
            if (dictionary.getReadingLength(records.first) == end - start) words += readWords(records.first, start, end)
        }
        return words + findKatakanaWords(start) + createVerbatimWord(start)
    }

    /** Returns at most [limit] words whose reading is longer than, and begins with, the reading from [start]. */
    fun findCompletions(start: Int, limit: Int): List<LatticeWord> {
        var records = 0 until dictionary.recordCount
        for (index in start until reading.length) {
            records =
                dictionary.narrowRecords(records, index - start, codes[index])
        }
        return dictionary.findPredictedRecords(records, limit)
            .filter { dictionary.getReadingLength(it) > reading.length - start }
            .map { createWord(dictionary.readEntries(it, maxCost = -1).first(), start, reading.length) }
    }

    fun getText(word: LatticeWord): String = when (word.spelling) {
        is Spelling.Entry -> dictionary.readText(word.spelling.entry)
        Spelling.Katakana -> convertToKatakana(reading.substring(word.start, word.end))
        Spelling.Verbatim -> reading.substring(word.start, word.end)
    }

    private fun readWords(record: Int, start: Int, end: Int): List<LatticeWord> {
        val maxCost = if (end - start == reading.length) Int.MAX_VALUE else RARE_WORD_COST - 1
        val learnedText = if (end - start > 1) history?.getText(reading.substring(start, end)) else null
        return dictionary.readEntries(record, maxCost).map { entry ->
            val isLearned = learnedText != null && dictionary.readText(entry) == learnedText
            createWord(entry, start, end, bonus = if (isLearned) LEARNED_WORD_BONUS else 0)
        }
    }

    private fun createWord(entry: DictionaryEntry, start: Int, end: Int, bonus: Int = 0) =
        LatticeWord(start, end, entry.leftClass, entry.rightClass, entry.cost - bonus, Spelling.Entry(entry))

    /** Names and loanwords outside the lexicon, priced by how much they sound like its katakana words. */
    private fun findKatakanaWords(start: Int): List<LatticeWord> {
        val words = ArrayList<LatticeWord>()
        var cost = KATAKANA_WORD_COST
        var previousCode = 0
        for (end in start + 1..minOf(reading.length, start + MAX_KATAKANA_LENGTH)) {
            if (!isHiragana(reading[end - 1]) && reading[end - 1] != 'ー') break
            cost += dictionary.getKatakanaCost(previousCode, codes[end - 1])
            previousCode = codes[end - 1]
            if (end - start < MIN_KATAKANA_LENGTH) continue
            val wordCost = cost + dictionary.getKatakanaCost(previousCode, 0)
            words.add(LatticeWord(start, end, dictionary.nounClass, dictionary.nounClass, wordCost, Spelling.Katakana))
        }
        return words
    }

    /** A run of digits or Latin letters, or one other character. */
    private fun createVerbatimWord(start: Int): LatticeWord {
        val wordClass = getCharacterClass(reading[start])
        val isRun = wordClass == dictionary.numberClass || wordClass == dictionary.nounClass
        var end = start + 1
        while (isRun && end < reading.length && getCharacterClass(reading[end]) == wordClass) end++
        val cost = if (isHiragana(reading[start])) UNKNOWN_KANA_COST else VERBATIM_COST
        return LatticeWord(start, end, wordClass, wordClass, cost, Spelling.Verbatim)
    }

    private fun getCharacterClass(character: Char): Int = when (character) {
        in '0'..'9', in '０'..'９' -> dictionary.numberClass
        in 'a'..'z', in 'A'..'Z' -> dictionary.nounClass
        in "!?！？…" -> dictionary.fullStopClass
        in "([（［" -> dictionary.openingBracketClass
        in ")]）］" -> dictionary.closingBracketClass
        else -> dictionary.symbolClass
    }

    private companion object {
        /** Entries from this cost up, such as single kanji and symbols, must cover the whole reading. */
        const val RARE_WORD_COST = 12000
        const val LEARNED_WORD_BONUS = 2500
        const val KATAKANA_WORD_COST = 3000
        const val MIN_KATAKANA_LENGTH = 3
        const val MAX_KATAKANA_LENGTH = 10
        const val UNKNOWN_KANA_COST = 20000
        const val VERBATIM_COST = 4000
    }
}
