package app.tolka.keyboard.render

import kotlin.math.ceil

private const val FIRST_WIDE_CODE_POINT = 0x2E80
private const val NARROW_CHARACTERS = " .,:;!'’|iIíìjlftr"
private const val WIDE_CHARACTERS = "mwMWжмшщыюф"
private const val WRAPPED_LINE_FILL = 0.92
private const val MAX_PARTIAL_WORD_LENGTH = 12
internal const val LINE_HEIGHT_RATIO = 1.25

/** Estimates on the wide side, so that both cores lay out alike without access to a font. */
internal fun estimateTextWidth(text: String, size: Double): Double = size * text.sumOf(::estimateCharacterWidth)

internal fun estimateLineCount(text: String, size: Double, width: Double): Int = text.split('\n').sumOf { line ->
    val lineWidth = estimateTextWidth(line, size)
    if (lineWidth <= width) 1 else ceil(lineWidth / (width * WRAPPED_LINE_FILL)).toInt()
}

/** Returns the end of [text] that fits [lineCount] lines of [width], after an ellipsis when the start is cut. */
internal fun truncateStart(text: String, size: Double, width: Double, lineCount: Int): String {
    if (estimateTextWidth(text, size) <= width) return text.replace('\n', ' ')
    var remainingWidth = width * lineCount * WRAPPED_LINE_FILL / size
    val suffix = text.takeLastWhile {
        remainingWidth -= estimateCharacterWidth(it)
        remainingWidth >= 0
    }
    return (if (suffix.length == text.length) text else "…${dropPartialWord(suffix)}").replace('\n', ' ')
}

/** Text without an early space, such as Japanese, is kept whole. */
private fun dropPartialWord(text: String): String = text.drop(text.take(MAX_PARTIAL_WORD_LENGTH).indexOf(' ') + 1)

private fun estimateCharacterWidth(character: Char): Double = when {
    character.isLowSurrogate() -> 0.0
    character.code >= FIRST_WIDE_CODE_POINT -> 1.02
    character in NARROW_CHARACTERS -> 0.34
    character in WIDE_CHARACTERS -> 0.9
    character.isUpperCase() -> 0.72
    else -> 0.6
}
