package app.tolka.keyboard.translation

import app.tolka.keyboard.input.TextEdit
import app.tolka.shared.Limits

/**
 * The text that a translation or rewrite replaces.
 *
 * @property trailingWhitespace what separates [text] from the cursor.
 * @property textAfterCursor the suffix of [text] that follows the cursor.
 */
internal data class Draft(
    val text: String = "",
    val trailingWhitespace: String = "",
    val textAfterCursor: String = "",
) {
    val isTooLong: Boolean get() = exceedsLength(text, Limits.MAX_PREVIEW_LENGTH)

    fun createEdit(replacement: String) = TextEdit(text + trailingWhitespace, replacement + trailingWhitespace)
}

internal fun exceedsLength(text: String, maxLength: Int): Boolean = text.codePointCount(0, text.length) > maxLength

/**
 * Returns the draft that ends with the cursor's line, so that a sentence is not cut at the cursor, or at the cursor when
 * that is too long. Later lines, such as a signature, are left out. Returns null when no letter precedes the cursor.
 */
internal fun findDraft(textBeforeCursor: String, restOfLine: String): Draft? {
    val draft = findDraftAtEnd(textBeforeCursor) ?: return null
    val textAfterCursor = restOfLine.trimEnd().ifEmpty { return draft }
    val extendedDraft = findDraftAtEnd(textBeforeCursor + textAfterCursor)?.takeUnless { it.isTooLong }
    return extendedDraft?.copy(textAfterCursor = textAfterCursor) ?: draft
}

/** Returns all of [fieldText], or its last paragraph when it is too long. Returns null when that has no letter. */
private fun findDraftAtEnd(fieldText: String): Draft? {
    val text = fieldText.trimEnd()
    val draftText = if (exceedsLength(text, Limits.MAX_PREVIEW_LENGTH)) text.substringAfterLast('\n') else text
    return if (draftText.any(Char::isLetter)) Draft(draftText.trimStart(), fieldText.drop(text.length)) else null
}
