package app.tolka.keyboard.suggestions

import app.tolka.keyboard.input.KeyPoint

/** @property correction the first of [words] when it is safe to apply without asking. */
internal data class Suggestions(val words: List<String> = emptyList(), val correction: String? = null)

/** Ranks completions, corrections and next words by word cost plus the cost of the typing errors that they imply. */
internal class Speller(private val vocabulary: Vocabulary, keyCenters: Map<String, KeyPoint>) {
    private val casing = vocabulary.casing
    private val model = ErrorModel(vocabulary.rules, casing, keyCenters)
    private val rewriter = WordRewriter(vocabulary, model)
    private val policy = AutocorrectPolicy(vocabulary, model)

    /** [touches] holds the touch of each letter of the token's word, or nothing. */
    fun suggest(token: WordToken, touches: List<KeyPosition?>): Suggestions {
        if (token.word.isEmpty()) return Suggestions(predictNextWords(token.previousWord))
        val alignment = Alignment(token.word, touches, model)
        val dictionaryMatches = DictionarySearch(vocabulary.dictionary, alignment).findMatches()
        val matches = (dictionaryMatches + matchPersonalWords(token, alignment) + rewriter.findMatches(token.word))
            .sorted()
            .map { it.copy(word = casing.matchCase(it.word, token.word)) }
            .distinctBy { it.word }
            .take(MAX_SUGGESTION_COUNT)
        return Suggestions(matches.map { it.word }, policy.chooseCorrection(token, matches))
    }

    private fun predictNextWords(previousWord: String): List<String> = vocabulary
        .getNextWordCosts(previousWord)
        .map { (word, cost) -> Match(word, cost, editCost = 0) }
        .let(::takeSuggestible)
        .map { it.word }

    /** These words are in no trie, so only those with the typed first letter are aligned. */
    private fun matchPersonalWords(token: WordToken, alignment: Alignment): List<Match> {
        val firstBase = model.getLetter(token.word[0]).base
        val matches = mutableListOf<Match>()
        val collectMatch = { word: String, cost: Int ->
            if (word.isNotEmpty() && model.getLetter(word[0]).base == firstBase) {
                matches += listOfNotNull(alignment.matchWord(word, cost))
            }
        }
        vocabulary.forEachPersonalWord(collectMatch)
        for ((word, cost) in vocabulary.getNextWordCosts(token.previousWord)) collectMatch(word, cost)
        return takeSuggestible(matches)
    }

    private fun takeSuggestible(matches: List<Match>): List<Match> = matches.sorted().asSequence()
        .distinctBy { it.word }
        .filter { vocabulary.canSuggest(it.word) }
        .take(MAX_SUGGESTION_COUNT)
        .toList()

    companion object {
        const val MAX_SUGGESTION_COUNT = 3
    }
}
