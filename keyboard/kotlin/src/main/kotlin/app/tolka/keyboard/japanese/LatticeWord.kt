package app.tolka.keyboard.japanese

/** One way to write the reading from [start] until [end]. */
internal class LatticeWord(
    val start: Int,
    val end: Int,
    val leftClass: Int,
    val rightClass: Int,
    val cost: Int,
    val spelling: Spelling,
)

internal sealed interface Spelling {
    class Entry(val entry: DictionaryEntry) : Spelling

    data object Katakana : Spelling

    data object Verbatim : Spelling
}
