package app.tolka.keyboard.suggestions

import app.tolka.keyboard.input.InputEnvironment

/** Every source of words for one language: its dictionary, the user's learned words and their glossary. */
internal class Vocabulary(environment: InputEnvironment) {
    val rules = SpellingRules(environment.dataFiles, environment.languageCode)
    val casing = Casing(environment.languageCode)
    val dictionary = WordDictionary(environment.dataFiles, environment.languageCode)

    /** The cost of the last letter of each trigram after its first two. */
    val trigrams = WordDictionary(environment.dataFiles, "${environment.languageCode}-trigrams")
    private val learnedWords = LearnedWords(environment.storage, environment.languageCode)
    private val chatWords = rules.language.chatWords?.split(' ').orEmpty().toSet()
    private var glossaryWords = emptySet<String>()

    var glossaryTerms = emptyList<String>()
        set(terms) {
            if (terms != field) glossaryWords = terms.flatMap(::splitWords).toSet()
            field = terms
        }

    /** Returns the dictionary's spelling of [lowerCaseWord], which may be capitalized, and its cost. */
    fun findEntry(lowerCaseWord: String): Pair<String, Int>? = listOf(lowerCaseWord, casing.capitalize(lowerCaseWord))
        .firstNotNullOfOrNull { word -> dictionary.findCost(word)?.let { word to it } }

    /** Whether [word] is spelled as intended. A possessive or a suffix after an apostrophe counts with its stem. */
    fun isKnown(word: String): Boolean {
        val lowerCaseWord = casing.toLowerCase(word)
        return isPersonal(word) ||
            lowerCaseWord in chatWords ||
            dictionary.isBlocked(lowerCaseWord) ||
            listOf(word, lowerCaseWord).any { dictionary.findCost(it) != null } ||
            (APOSTROPHE in word && isKnown(word.substringBefore(APOSTROPHE)))
    }

    /** Whether [word] is in the user's glossary or has been learned. */
    fun isPersonal(word: String): Boolean {
        val lowerCaseWord = casing.toLowerCase(word)
        val learnedCounts = learnedWords.getCounts(LearnedWords.ANY_WORD)
        return lowerCaseWord in glossaryWords ||
            listOf(word, lowerCaseWord).any { (learnedCounts[it] ?: 0) >= MIN_KNOWN_COUNT }
    }

    /** Whether [text], a word from [forEachPersonalWord] or [getNextWordCosts], may be shown. */
    fun canSuggest(text: String): Boolean =
        splitWords(text).none(dictionary::isBlocked) && (text in glossaryTerms || isKnown(text))

    /** Calls [action] with each glossary term and learned word, and its cost. */
    fun forEachPersonalWord(action: (String, Int) -> Unit) {
        for (term in glossaryTerms) action(term, GLOSSARY_TERM_COST)
        for ((word, count) in learnedWords.getCounts(LearnedWords.ANY_WORD)) {
            action(word, LEARNED_WORD_COST - getBonus(count))
        }
    }

    /** The cost of each word that is likely after [previousWord]. The user's own pairs precede the built-in ones. */
    fun getNextWordCosts(previousWord: String): Map<String, Int> {
        if (previousWord.isEmpty()) return emptyMap()
        val key = casing.toLowerCase(previousWord)
        val builtInWords = rules.language.nextWords[key]?.split(' ').orEmpty()
        return builtInWords.withIndex().associate { it.value to NEXT_WORD_COST + it.index } +
            learnedWords.getCounts(key).mapValues { NEXT_WORD_COST - getBonus(it.value) }
    }

    fun learn(token: WordToken, increment: Int) {
        val lowerCaseWord = casing.toLowerCase(token.word)
        val previousWord = casing.toLowerCase(token.previousWord)
        if (dictionary.isBlocked(lowerCaseWord)) return
        // Capitals that come from the start of a sentence or from caps lock are not part of the word.
        val entry = if (casing.hasCapital(token.word)) findEntry(lowerCaseWord) else null
        learnedWords.record(entry?.first ?: token.word, previousWord, increment)
    }

    fun save() = learnedWords.save()

    private fun splitWords(text: String): List<String> = casing.toLowerCase(text).map {
        if (isWordCharacter(it)) it else ' '
    }.joinToString("").split(' ').filter { it.isNotEmpty() }

    private fun getBonus(count: Int) = BONUS_PER_DOUBLING * (Int.SIZE_BITS - count.countLeadingZeroBits())

    companion object {
        /** The increment for a word that the user kept against autocorrect; it outlasts several halvings of the counts. */
        const val CONFIRMED_INCREMENT = 8

        /** A word outside the dictionary that was typed only once may be a typo. */
        private const val MIN_KNOWN_COUNT = 2
        private const val GLOSSARY_TERM_COST = 70
        private const val LEARNED_WORD_COST = 105
        private const val NEXT_WORD_COST = 36
        private const val BONUS_PER_DOUBLING = 5
    }
}
