package app.tolka.keyboard.translation

import app.tolka.keyboard.input.TextEdit
import app.tolka.shared.Limits

/** The text that a translation or rewrite replaces: [text], which [trailingWhitespace] separates from the cursor. */
internal data class Draft(val text: String, val trailingWhitespace: String) {
    val isTooLong: Boolean get() = exceedsLength(text, Limits.MAX_PREVIEW_LENGTH)

    fun createEdit(replacement: String) = TextEdit(text + trailingWhitespace, replacement + trailingWhitespace)
}

internal fun exceedsLength(text: String, maxLength: Int): Boolean = text.codePointCount(0, text.length) > maxLength

/** Returns all of [textBeforeCursor], or its last paragraph when it is too long. Returns null when it has no letter. */
internal fun findDraft(textBeforeCursor: String): Draft? {
    val text = textBeforeCursor.trimEnd()
    val draftText = if (exceedsLength(text, Limits.MAX_PREVIEW_LENGTH)) text.substringAfterLast('\n') else text
    return if (draftText.any(Char::isLetter)) Draft(draftText.trimStart(), textBeforeCursor.drop(text.length)) else null
}
