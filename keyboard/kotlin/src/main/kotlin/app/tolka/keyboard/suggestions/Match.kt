package app.tolka.keyboard.suggestions

/**
 * @property correctionScore ranks [word] as a correction, given that the typed word is complete; lower is better.
 * @property editCost the part of [correctionScore] that is due to typing errors.
 * @property score ranks [word] as a completion or a correction, whichever is better.
 */
internal data class Match(
    val word: String,
    val correctionScore: Int,
    val editCost: Int,
    val score: Int = correctionScore,
) : Comparable<Match> {
    override fun compareTo(other: Match): Int =
        compareValuesBy(this, other, Match::score, Match::word, Match::correctionScore, Match::editCost)
}
