package app.tolka.keyboard.input

/**
 * Turns the key presses of one layout into field edits and candidates.
 *
 * Composing text is ordinary text at the end of `textBeforeCursor`, which holds at most the last few hundred
 * characters.
 */
interface InputMethod {
    /**
     * Drops the composition. Called before the first event and after every change that did not pass through [handle].
     */
    fun reset(context: InputContext) {}

    fun handle(event: InputEvent, textBeforeCursor: String): InputResult = InputResult.UNHANDLED

    /** Called once after each [reset] and [handle], when all resulting edits are part of [textBeforeCursor]. */
    fun getComposition(textBeforeCursor: String): Composition = Composition()

    /** Writes learned data to storage. Called when the keyboard hides or changes layout. */
    fun save() {}
}

/** Replaces [deletedText], a suffix of the text before the cursor, with [insertedText]. */
data class TextEdit(val deletedText: String = "", val insertedText: String = "")

/**
 * The keyboard applies [edit] and then, unless [isConsumed], the default behaviour of the event.
 *
 * @property skippedText a prefix of [InputContext.restOfLine] that the cursor passes before [edit] is applied.
 */
data class InputResult(val edit: TextEdit = TextEdit(), val isConsumed: Boolean = true, val skippedText: String = "") {
    companion object {
        val UNHANDLED = InputResult(isConsumed = false)
    }
}

/** [isHighlighted] marks the candidate that the next space or confirmation commits. */
data class Candidate(val text: String, val isHighlighted: Boolean = false)

/**
 * @property text the suffix of the text before the cursor that is still being composed.
 * @property candidates best first.
 * @property needsConfirmation whether enter confirms [text]; the candidates then fill the toolbar and translation
 * waits.
 */
data class Composition(
    val text: String = "",
    val candidates: List<Candidate> = emptyList(),
    val needsConfirmation: Boolean = false,
)
