package app.tolka.keyboard.editing

import app.tolka.keyboard.input.TextEdit

// Over twice MAX_PREVIEW_LENGTH, so that a text that fills the buffer is known to be too long to translate.
private const val BUFFER_LENGTH = 2048
private const val GRAPHEME_SEARCH_LENGTH = 128

// Before Android 12, \X does not join flags, skin tones or ZWJ sequences.
private const val FLAG = """[\x{1F1E6}-\x{1F1FF}]{2}"""
private const val EMOJI_EXTENSION = """(?=[\x{200D}\x{1F3FB}-\x{1F3FF}\x{E0020}-\x{E007F}])\X"""
private const val JOINED_EMOJI = """(?<=\x{200D})(?=[\x{2190}-\x{2BFF}\x{1F300}-\x{1FAFF}])\X"""
private val GRAPHEME_PATTERN = Regex("""$FLAG|\X(?:$EMOJI_EXTENSION|$JOINED_EMOJI)*""")

/** A bounded copy of the text around the cursor, so that a key press never reads the field. */
internal class FieldBuffer(private val textField: TextField) {
    /** The text before the cursor. */
    var text = ""
        private set

    /** The text between the cursor and the end of its line. */
    var restOfLine = ""
        private set
    var hasSelection = false
        private set

    /** The length of what was typed after the last inserted translation, or null when there is none. */
    var draftLength: Int? = null

    /** Increases with every change to the text or the cursor. */
    var revision = 0
        private set

    fun clear() {
        revision++
        text = ""
        restOfLine = ""
        hasSelection = false
        draftLength = null
    }

    /** Reads the field again. Returns false when its text or cursor changed other than through this buffer. */
    fun synchronize(): Boolean {
        val fieldText = textField.readTextBeforeCursor(BUFFER_LENGTH)
        val isUnchanged = matches(fieldText) && hasSelection == textField.hasSelection
        text = fieldText
        restOfLine = takeFirstLine(textField.readTextAfterCursor(BUFFER_LENGTH))
        hasSelection = textField.hasSelection
        if (!isUnchanged) {
            draftLength = null
            revision++
        }
        return isUnchanged
    }

    /** Whether the field, as far as it can be read, still ends with [suffix] at the cursor. */
    fun verifySuffix(suffix: String): Boolean =
        text.endsWith(suffix) && (suffix.isEmpty() || !textField.hasSelection) &&
            matches(textField.readTextBeforeCursor(BUFFER_LENGTH))

    fun apply(edit: TextEdit) {
        if (edit.deletedText == edit.insertedText) return
        revision++
        val keptLength = edit.deletedText.commonPrefixWith(edit.insertedText).length
        textField.applyEdit(TextEdit(edit.deletedText.drop(keptLength), edit.insertedText.drop(keptLength)))
        text = (text.dropLast(edit.deletedText.length) + edit.insertedText).takeLast(BUFFER_LENGTH)
        hasSelection = false
        if (text.isEmpty()) draftLength = null
        draftLength = draftLength?.let { maxOf(0, it - edit.deletedText.length) + edit.insertedText.length }
    }

    fun deleteSelection() {
        textField.deleteBackward()
        hasSelection = false
    }

    fun deleteGrapheme() {
        if (text.isNotEmpty()) return apply(TextEdit(deletedText = getLastGrapheme()))
        textField.deleteBackward()
        synchronize()
    }

    /** Moves by one grapheme in the direction of [offset]. */
    fun moveCursor(offset: Int) {
        val textAfterCursor = if (offset < 0) restOfLine else textField.readTextAfterCursor(BUFFER_LENGTH)
        val grapheme = if (offset < 0) getLastGrapheme() else GRAPHEME_PATTERN.find(textAfterCursor)?.value.orEmpty()
        textField.moveCursor(offset * maxOf(1, grapheme.length))
        draftLength = null
        revision++
        if (grapheme.isEmpty() || hasSelection) {
            synchronize()
        } else if (offset < 0) {
            text = text.dropLast(grapheme.length)
            restOfLine = takeFirstLine(grapheme + textAfterCursor)
        } else {
            text = (text + grapheme).takeLast(BUFFER_LENGTH)
            restOfLine = takeFirstLine(textAfterCursor.drop(grapheme.length))
        }
    }

    /** Moves the cursor past [skippedText], a prefix of [restOfLine]. [verifySuffix] tells whether the field agrees. */
    fun skipText(skippedText: String) {
        if (skippedText.isEmpty()) return
        textField.moveCursor(skippedText.length)
        revision++
        text = (text + skippedText).takeLast(BUFFER_LENGTH)
        restOfLine = restOfLine.drop(skippedText.length)
    }

    fun getLastGrapheme(): String =
        GRAPHEME_PATTERN.findAll(text.takeLast(GRAPHEME_SEARCH_LENGTH)).lastOrNull()?.value.orEmpty()

    private fun takeFirstLine(lines: String): String = lines.takeWhile { it != '\n' && it != '\r' }

    /** Either side may see less of the field than the other. */
    private fun matches(fieldText: String): Boolean =
        fieldText.isEmpty() == text.isEmpty() && (text.endsWith(fieldText) || fieldText.endsWith(text))
}
