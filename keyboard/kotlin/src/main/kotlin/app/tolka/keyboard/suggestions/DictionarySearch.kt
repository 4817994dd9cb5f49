package app.tolka.keyboard.suggestions

/** A depth-first branch-and-bound search for the dictionary words that best explain a typed word. */
internal class DictionarySearch(private val dictionary: WordDictionary, private val alignment: Alignment) {
    private val letters = CharArray(Alignment.MAX_DEPTH)
    private val matches = mutableListOf<Match>()
    private var maxScore = WordDictionary.MAX_WORD_COST + alignment.maxEditCost

    /** Returns at most [MAX_MATCH_COUNT] matches, best first. */
    fun findMatches(): List<Match> {
        visitChildren(WordDictionary.ROOT, depth = 1, parentBound = 0)
        return matches.filter { it.score <= maxScore }
    }

    private fun visitChildren(parent: Int, depth: Int, parentBound: Int) {
        val maxPrefixCost = alignment.getMaxPrefixCost(depth)
        val firstChild = dictionary.getFirstChild(parent)
        for (node in firstChild until firstChild + dictionary.getChildCount(parent)) {
            val lowestCost = dictionary.getLowestValue(node)
            if (lowestCost > WordDictionary.MAX_WORD_COST || lowestCost + parentBound > maxScore) return
            letters[depth - 1] = dictionary.getLetter(node)
            val bound = alignment.extend(depth, letters[depth - 1])
            if (bound > maxPrefixCost || lowestCost + bound > maxScore) continue
            collectWord(dictionary.getValue(node), depth)
            visitChildren(node, depth + 1, bound)
        }
    }

    private fun collectWord(wordCost: Int, length: Int) {
        val matchCost = alignment.getMatchCost(length)
        if (wordCost > WordDictionary.MAX_WORD_COST || matchCost > alignment.maxEditCost) return
        if (wordCost + matchCost > maxScore) return
        matches.add(alignment.createMatch(String(letters, 0, length), wordCost))
        matches.sort()
        if (matches.size > MAX_MATCH_COUNT) matches.removeAt(MAX_MATCH_COUNT)
        maxScore =
            minOf(
                maxScore,
                matches[0].score + MAX_SCORE_SPREAD,
                matches.getOrNull(MAX_MATCH_COUNT - 1)?.score ?: maxScore,
            )
    }

    private companion object {
        const val MAX_MATCH_COUNT = 4

        /** Words this much less likely than the best match are not useful as candidates. */
        const val MAX_SCORE_SPREAD = 90
    }
}
