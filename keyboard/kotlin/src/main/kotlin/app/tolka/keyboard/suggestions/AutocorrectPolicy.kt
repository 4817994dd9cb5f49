package app.tolka.keyboard.suggestions

/** Decides whether the best match is safe to apply without asking. A wrong correction costs more than a missed one. */
internal class AutocorrectPolicy(private val vocabulary: Vocabulary, private val model: ErrorModel) {
    private val casing = vocabulary.casing
    private val limits = vocabulary.rules.common.autocorrect

    /** Returns the word of the first of [matches] when it should replace the token's word, and otherwise null. */
    fun chooseCorrection(token: WordToken, matches: List<Match>): String? {
        val word = token.word
        val best = matches.firstOrNull() ?: return null
        if (best.word == word || vocabulary.isKnown(word) || isName(token) || word.endsWith(APOSTROPHE)) return null
        val isAcronym = casing.hasCapital(best.word.drop(1)) && best.word !in vocabulary.glossaryTerms
        val isConfident =
            if (getBaseLetters(best.word) == getBaseLetters(word)) {
                best.correctionScore <= limits.maxRestorationScore && countAccents(best.word) >= countAccents(word)
            } else {
                word.length >= limits.minWordLength && isLikelyTypo(word, best, matches.drop(1))
            }
        return best.word.takeIf { isConfident && !isAcronym }
    }

    private fun isName(token: WordToken) =
        casing.hasCapital(if (token.isSentenceStart) token.word.drop(1) else token.word)

    private fun isLikelyTypo(word: String, best: Match, rivals: List<Match>): Boolean {
        // A capitalized first word may be a name, and so may any word whose best match is one.
        val nameMargin = if (casing.hasCapital(best.word)) limits.nameMargin else 0
        // Names and rare inflections look like words of the language; slips of the finger mostly do not.
        val oddness = (getTrigramCost(word) - getTrigramCost(best.word)).coerceIn(0, limits.maxOddness)
        val language = vocabulary.rules.language
        val unknownWordScore =
            language.unknownWordCost + limits.letterCost * minOf(word.length, language.maxCostedLength)
        return best.editCost <= language.maxCorrectionCost &&
            best.correctionScore + nameMargin <= unknownWordScore + oddness &&
            rivals.all { it.correctionScore - best.correctionScore >= limits.minLead }
    }

    private fun getTrigramCost(word: String): Int =
        "  ${casing.toLowerCase(word).replace(" ", "")} ".windowed(3).sumOf {
            vocabulary.trigrams.findCost(it) ?: limits.unseenTrigramCost
        }

    private fun getBaseLetters(word: String) = word.filter { it != APOSTROPHE }.map { model.getLetter(it).base }

    private fun countAccents(word: String) = word.count { model.getLetter(it).accents.isNotEmpty() }
}
