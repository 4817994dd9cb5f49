package app.tolka.keyboard.suggestions

/** Decides whether the best match is safe to apply without asking. A wrong correction costs more than a missed one. */
internal class AutocorrectPolicy(private val vocabulary: Vocabulary, private val model: ErrorModel) {
    private val casing = vocabulary.casing
    private val limits = vocabulary.rules.common.autocorrect

    /** Returns the word of the first of [matches] when it should replace the token's word, and otherwise null. */
    fun chooseCorrection(token: WordToken, matches: List<Match>): String? {
        val word = token.word
        val best = matches.firstOrNull() ?: return null
        if (best.word == word || isName(token) || word.endsWith(APOSTROPHE)) return null
        val isRestoration = getBaseLetters(best.word) == getBaseLetters(word)
        if (vocabulary.isKnown(word) && !(isRestoration && isRareVariant(word, best.word))) return null
        val isAcronym = casing.hasCapital(best.word.drop(1)) && best.word !in vocabulary.glossaryTerms
        val isConfident =
            if (isRestoration) {
                best.correctionScore <= limits.maxRestorationScore && countAccents(best.word) >= countAccents(word)
            } else {
                word.length >= limits.minWordLength && !isDeliberate(word, best.word) &&
                    isLikelyTypo(word, best, matches.drop(1))
            }
        return best.word.takeIf { isConfident && !isAcronym }
    }

    private fun isName(token: WordToken) =
        casing.hasCapital(if (token.isSentenceStart) token.word.drop(1) else token.word)

    /** Whether [word] is in the dictionary, but far less common than [restoredWord]: hes for he's, ano for año. */
    private fun isRareVariant(word: String, restoredWord: String): Boolean {
        val minCostDifference = vocabulary.rules.language.minVariantCostDifference ?: return false
        val cost = vocabulary.dictionary.findCost(casing.toLowerCase(word)) ?: return false
        val restoredCost = vocabulary.dictionary.findCost(casing.toLowerCase(restoredWord)) ?: return false
        return cost - restoredCost >= minCostDifference && !vocabulary.isPersonal(word)
    }

    /** A tripled last letter, or several letters more than [correction] has, is emphasis or an abbreviation. */
    private fun isDeliberate(word: String, correction: String): Boolean =
        word.takeLast(3).toSet().size == 1 || word.length - correction.length > limits.maxRemovedLetterCount

    private fun isLikelyTypo(word: String, best: Match, otherMatches: List<Match>): Boolean {
        if (casing.hasCapital(word) && addsOuterLetter(word, best.word)) return false
        // A capitalized first word may be a name, and so may any word whose best match is one.
        val nameMargin = if (casing.hasCapital(best.word)) limits.nameMargin else 0
        // Names and rare inflections look like words of the language; typos mostly do not.
        val trigramPenalty = (getTrigramCost(word) - getTrigramCost(best.word)).coerceIn(0, limits.maxTrigramPenalty)
        val language = vocabulary.rules.language
        val unknownWordScore =
            language.unknownWordCost + limits.letterCost * minOf(word.length, language.maxCostedLength)
        return best.editCost <= language.maxCorrectionCost &&
            best.correctionScore + nameMargin <= unknownWordScore + trigramPenalty &&
            otherMatches.all { it.correctionScore - best.correctionScore >= limits.minScoreMargin }
    }

    /** Whether [word] is [correction] with a different letter before or after it, as many names are: Theo, Jin. */
    private fun addsOuterLetter(word: String, correction: String): Boolean {
        val letters = getBaseLetters(word)
        val correctedLetters = getBaseLetters(correction)
        return (letters.drop(1) == correctedLetters && letters.first() != correctedLetters.first()) ||
            (letters.dropLast(1) == correctedLetters && letters.last() != correctedLetters.last())
    }

    private fun getTrigramCost(word: String): Int =
        "  ${casing.toLowerCase(word).replace(" ", "")} ".windowed(3).sumOf {
            vocabulary.trigrams.findCost(it) ?: limits.unseenTrigramCost
        }

    private fun getBaseLetters(word: String) = word.filter { it != APOSTROPHE }.map { model.getLetter(it).base }

    private fun countAccents(word: String) = word.count { model.getLetter(it).accents.isNotEmpty() }
}
