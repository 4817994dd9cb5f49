package app.tolka.keyboard.japanese

internal data class Phrase(val reading: String, val text: String)

/**
 * A candidate that replaces the first [readingLength] characters of the composition with [text].
 *
 * @property rightClass the class of its last word, which is the context of the next conversion.
 * @property words what to learn, beside the whole text, when the user accepts it.
 */
internal data class Conversion(
    val text: String,
    val readingLength: Int,
    val cost: Int = 0,
    val rightClass: Int = BOUNDARY_CLASS,
    val words: List<Phrase> = emptyList(),
)
