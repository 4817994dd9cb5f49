package app.tolka.keyboard.input

/** A position on the letter page, in key widths (x) and row heights (y). */
data class KeyPoint(val x: Double, val y: Double)

sealed interface InputEvent {
    /**
     * A character key, already cased. [touch] is null for alternates, flicks and screen readers. Default: inserts
     * [text].
     */
    data class Text(val text: String, val touch: KeyPoint? = null) : InputEvent

    /** A repeated tap on a 12-key key. Default: replaces the last typed character with [text]. */
    data class MultiTap(val text: String) : InputEvent

    /**
     * Default: moves the cursor by one grapheme in the direction of [offset] (-1 or 1), then resets the input method.
     */
    data class MoveCursor(val offset: Int) : InputEvent

    /** [index] refers to the candidates of the latest [Composition]. No default. */
    data class SelectCandidate(val index: Int) : InputEvent

    /** Default: deletes one grapheme. */
    data object Backspace : InputEvent

    /** Default: inserts a space, or a full stop after a double space. */
    data object Space : InputEvent

    /** Default: inserts a line break or performs the field's action. */
    data object Enter : InputEvent

    /** The conversion key of the 12-key layout. Default: inserts a space. */
    data object Convert : InputEvent

    /** The voicing and small-kana key. No default. */
    data object KanaModifier : InputEvent

    /** Ends the composition without correcting it, before a layout change or a replacement of the text. No default. */
    data object Commit : InputEvent
}
