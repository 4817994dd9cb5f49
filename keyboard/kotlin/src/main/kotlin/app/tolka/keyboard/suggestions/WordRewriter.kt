package app.tolka.keyboard.suggestions

/** Finds the matches that no edit of single letters explains. */
internal class WordRewriter(private val vocabulary: Vocabulary, private val model: ErrorModel) {
    private val dictionary = vocabulary.dictionary
    private val costs = model.costs

    fun findMatches(typedWord: String): List<Match> {
        val word = vocabulary.casing.toLowerCase(typedWord)
        return matchRespellings(word) + matchSplits(word) + matchElisions(word)
    }

    /** One group of letters written for another: fone for phone, schoen for schön. */
    private fun matchRespellings(word: String): List<Match> =
        vocabulary.rules.language.respellings.flatMap { (typed, replacements) ->
            word.indices.filter { word.startsWith(typed, it) }.flatMap { index ->
                replacements.split(' ').map { word.replaceRange(index, index + typed.length, it) }
            }
        }.mapNotNull(vocabulary::findEntry).map { (respelledWord, cost) ->
            Match(respelledWord, cost + costs.respelling, costs.respelling)
        }

    /** Two common words without the space between them. */
    private fun matchSplits(word: String): List<Match> = (1 until word.lastIndex).mapNotNull { length ->
        val (first, second) = word.take(length) to word.drop(length)
        val firstCost = dictionary.findCost(first) ?: return@mapNotNull null
        val secondCost = dictionary.findCost(second) ?: return@mapNotNull null
        val followerCost = vocabulary.getNextWordCosts(first)[second] ?: secondCost
        Match("$first $second", firstCost + followerCost + costs.missingSpace, costs.missingSpace)
            .takeIf { maxOf(firstCost, secondCost) <= MAX_SPLIT_WORD_COST }
    }

    /** An elided word and the next one without the apostrophe between them: lecole for l'école. */
    private fun matchElisions(word: String): List<Match> = vocabulary.rules.language.elisions
        .filter { word.startsWith(it) && word.length > it.length + 1 && canFollowElision(word.drop(it.length)) }
        .flatMap { elision ->
            DictionarySearch(dictionary, Alignment(word.drop(elision.length), emptyList(), model))
                .findMatches()
                .filter { it.score == it.correctionScore && canFollowElision(it.word) }
                .map { Match("$elision'${it.word}", it.score + ELISION_COST, it.editCost) }
        }

    private fun canFollowElision(word: String) = model.getLetter(word[0]).let { it.isVowel || it.base == 'h' }

    private companion object {
        const val MAX_SPLIT_WORD_COST = 100
        const val ELISION_COST = 50
    }
}
