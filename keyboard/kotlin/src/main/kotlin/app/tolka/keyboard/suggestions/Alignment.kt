package app.tolka.keyboard.suggestions

/**
 * The weighted Damerau-Levenshtein table between a typed word and a candidate that grows one letter at a time.
 * Row `depth` aligns the first `depth` letters of the candidate, so candidates with a common prefix share rows.
 *
 * @param touches the touch of each letter of `typedWord`, or an empty list.
 */
internal class Alignment(typedWord: String, private val touches: List<KeyPosition?>, private val model: ErrorModel) {
    private class CandidateLetter(val letter: Letter, val substitutionCosts: IntArray)

    private val costs = model.costs
    private val typed = typedWord.map(model::getLetter)
    private val typedBases = CharArray(typed.size) { typed[it].base }
    private val insertionCosts =
        IntArray(typed.size) { model.getInsertionCost(typed[it], typed.getOrNull(it - 1), typed.getOrNull(it + 1)) }
    private val candidateLetters = HashMap<Char, CandidateLetter>()
    private val path = arrayOfNulls<CandidateLetter>(MAX_DEPTH + 1)
    private val width = typed.size + 1
    private val table = IntArray((MAX_DEPTH + 1) * width)
    private val completionCosts = IntArray(MAX_DEPTH + 1)

    /** Longer words tolerate more errors. */
    val maxEditCost = minOf(BASE_EDIT_BUDGET + EDIT_BUDGET_PER_LETTER * typed.size, MAX_EDIT_BUDGET)

    init {
        for (index in typed.indices) table[index + 1] = table[index] + insertionCosts[index]
        completionCosts[0] = UNREACHABLE
    }

    /** Sets the candidate's letter number [depth] (from 1). Returns a lower bound of every match cost below it. */
    fun extend(depth: Int, character: Char): Int {
        val current = candidateLetters.getOrPut(character) { createCandidateLetter(character) }
        val previous = path[depth - 1]
        path[depth] = current
        val omissionCost = model.getOmissionCost(current.letter, previous?.letter)
        val row = depth * width
        val rowAbove = row - width
        // Errors weigh more in a completion: the user tends to fix them before typing on.
        val completionCost = table[row - 1] * 3 / 2 + costs.completion
        completionCosts[depth] = minOf(completionCosts[depth - 1], completionCost) + costs.completedLetter
        table[row] = table[rowAbove] + omissionCost
        var lowerBound = minOf(table[row], completionCosts[depth])
        for (index in typedBases.indices) {
            var cost = table[rowAbove + index] + current.substitutionCosts[index]
            cost = minOf(cost, table[rowAbove + index + 1] + omissionCost, table[row + index] + insertionCosts[index])
            if (index > 0 && typedBases[index] == current.letter.base) {
                // The next letter may complete a transposition, which skips this row.
                lowerBound = minOf(lowerBound, table[rowAbove + index - 1] + costs.transposition)
            }
            if (index > 0 && typedBases[index - 1] == current.letter.base &&
                typedBases[index] == previous?.letter?.base
            ) {
                cost = minOf(cost, table[rowAbove - width + index - 1] + costs.transposition)
            }
            table[row + index + 1] = cost
            lowerBound = minOf(lowerBound, cost)
        }
        return lowerBound
    }

    /** Errors spread over a word, so a prefix gets part of the budget. This prunes the dense top levels of a trie. */
    fun getMaxPrefixCost(depth: Int): Int =
        minOf(maxEditCost, maxOf(MIN_PREFIX_BUDGET, BASE_PREFIX_BUDGET + EDIT_BUDGET_PER_LETTER * depth))

    /** The cost of typing the whole word for the first [depth] letters of the candidate. */
    fun getEditCost(depth: Int): Int = table[depth * width + typed.size]

    /** The lower of [getEditCost] and the cost of reading the typed word as the start of the candidate. */
    fun getMatchCost(depth: Int): Int = minOf(getEditCost(depth), completionCosts[depth])

    /** Returns the match of [word], or null when it exceeds [maxEditCost] or [MAX_DEPTH]. */
    fun matchWord(word: String, wordCost: Int): Match? {
        if (word.length > MAX_DEPTH ||
            word.indices.any { extend(it + 1, word[it]) > getMaxPrefixCost(it + 1) }
        ) {
            return null
        }
        return createMatch(word, wordCost).takeIf { getMatchCost(word.length) <= maxEditCost }
    }

    /** Returns the match of [word], whose letters are the current candidate. */
    fun createMatch(word: String, wordCost: Int): Match {
        val editCost = getEditCost(word.length)
        return Match(word, wordCost + editCost, editCost, score = wordCost + getMatchCost(word.length))
    }

    private fun createCandidateLetter(character: Char): CandidateLetter {
        val letter = model.getLetter(character)
        val substitutionCosts = IntArray(typed.size) { index ->
            model.getSubstitutionCost(typed[index], letter, touches.getOrNull(index), index == 0)
        }
        return CandidateLetter(letter, substitutionCosts)
    }

    companion object {
        /** The length limit of a glossary term. */
        const val MAX_DEPTH = 100
        private const val BASE_EDIT_BUDGET = 60
        private const val EDIT_BUDGET_PER_LETTER = 18
        private const val MAX_EDIT_BUDGET = 220
        private const val BASE_PREFIX_BUDGET = 35
        private const val MIN_PREFIX_BUDGET = 105
        private const val UNREACHABLE = 100_000
    }
}
