package app.tolka.keyboard.suggestions

import app.tolka.keyboard.input.KeyPoint

/** @property correction the first of [words] when it is safe to apply without asking. */
internal data class Suggestions(val words: List<String> = emptyList(), val correction: String? = null)

/** Ranks completions, corrections and next words by word cost plus the cost of the typing errors that they imply. */
internal class Speller(private val vocabulary: Vocabulary, keyCenters: Map<String, KeyPoint>) {
    private val casing = vocabulary.casing
    private val model = ErrorModel(vocabulary.rules, casing, keyCenters)
    private val policy = AutocorrectPolicy(vocabulary, model)

    /** [touches] holds the touch of each letter of the token's word, or nothing. */
    fun suggest(token: WordToken, touches: List<KeyPosition?>): Suggestions {
        if (token.word.isEmpty()) return Suggestions(predictNextWords(token.previousWord))
        val alignment = Alignment(token.word, touches, model)
        val matches =
            (
                searchDictionary(alignment) + matchPersonalWords(token, alignment) + matchSplits(token.word) +
                    matchElisions(token.word)
                )
                .sorted()
                .map { it.copy(word = casing.matchCase(it.word, token.word)) }
                .distinctBy { it.word }
                .take(MAX_SUGGESTION_COUNT)
        return Suggestions(matches.map { it.word }, policy.chooseCorrection(token, matches))
    }

    private fun predictNextWords(previousWord: String): List<String> = vocabulary
        .getNextWordCosts(previousWord)
        .map { (word, cost) -> Match(word, cost, cost, editCost = 0) }
        .let(::takeSuggestible)
        .map { it.word }

    private fun searchDictionary(alignment: Alignment) =
        DictionarySearch(vocabulary.dictionary, alignment).findMatches()

    /** These words are in no trie, so only those with the typed first letter are aligned. */
    private fun matchPersonalWords(token: WordToken, alignment: Alignment): List<Match> {
        val firstBase = model.getLetter(token.word[0]).base
        val matches = mutableListOf<Match>()
        val collectMatch = { word: String, cost: Int ->
            if (word.isNotEmpty() &&
                model.getLetter(word[0]).base == firstBase
            ) {
                matches += listOfNotNull(alignment.matchWord(word, cost))
            }
        }
        vocabulary.forEachPersonalWord(collectMatch)
        for ((word, cost) in vocabulary.getNextWordCosts(token.previousWord)) collectMatch(word, cost)
        return takeSuggestible(matches)
    }

    private fun takeSuggestible(matches: List<Match>): List<Match> = matches.sorted().asSequence().distinctBy {
        it.word
    }.filter { vocabulary.canSuggest(it.word) }.take(MAX_SUGGESTION_COUNT).toList()

    /** Two dictionary words without the space between them. */
    private fun matchSplits(typedWord: String): List<Match> {
        val word = casing.toLowerCase(typedWord)
        return (1 until word.lastIndex).mapNotNull { length ->
            val (first, second) = word.take(length) to word.drop(length)
            val firstCost = vocabulary.dictionary.findCost(first) ?: return@mapNotNull null
            val secondCost = vocabulary.dictionary.findCost(second) ?: return@mapNotNull null
            val score =
                firstCost + (vocabulary.getNextWordCosts(first)[second] ?: secondCost) + model.costs.missingSpace
            Match("$first $second", score, score, model.costs.missingSpace)
                .takeIf { maxOf(firstCost, secondCost) <= MAX_SPLIT_WORD_COST }
        }
    }

    /** An elided word and the next one without the apostrophe between them: lecole for l'école. */
    private fun matchElisions(typedWord: String): List<Match> {
        val word = casing.toLowerCase(typedWord)
        return vocabulary.rules.language.elisions
            .filter { word.startsWith(it) && word.length > it.length + 1 && canFollowElision(word.drop(it.length)) }
            .flatMap { elision ->
                searchDictionary(Alignment(word.drop(elision.length), emptyList(), model))
                    .filter { it.score == it.correctionScore && canFollowElision(it.word) }
                    .map { Match("$elision'${it.word}", it.score + ELISION_COST, it.score + ELISION_COST, it.editCost) }
            }
    }

    private fun canFollowElision(word: String) = model.getLetter(word[0]).let { it.isVowel || it.base == 'h' }

    companion object {
        const val MAX_SUGGESTION_COUNT = 3
        private const val MAX_SPLIT_WORD_COST = 100
        private const val ELISION_COST = 50
    }
}
