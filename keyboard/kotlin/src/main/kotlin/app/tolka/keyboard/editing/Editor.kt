package app.tolka.keyboard.editing

import app.tolka.keyboard.KeyboardHost
import app.tolka.keyboard.input.Composition
import app.tolka.keyboard.input.InputContext
import app.tolka.keyboard.input.InputEvent
import app.tolka.keyboard.input.InputMethod
import app.tolka.keyboard.input.InputResult
import app.tolka.keyboard.input.TextEdit
import app.tolka.keyboard.layout.Layout

private const val DOUBLE_SPACE_INTERVAL_MS = 1000
private const val INPUT_METHOD_CONTEXT_LENGTH = 256

private object DirectInputMethod : InputMethod

/** Sends input events through the input method to the field, and supplies their default behaviour. */
internal class Editor(private val host: KeyboardHost) {
    val buffer = FieldBuffer(host.textField)
    var traits = FieldTraits()
        private set
    var shift = ShiftState()
        private set
    var composition = Composition()
        private set

    /** The latest event, or null when the text changed in another way since. */
    var previousEvent: InputEvent? = null
        private set
    var previousEventTimeMs = 0L
        private set

    private var layout = Layout()
    private var inputMethod: InputMethod = DirectInputMethod
    private var context = InputContext()
    private val recentText: String get() = buffer.text.takeLast(INPUT_METHOD_CONTEXT_LENGTH)

    fun start(traits: FieldTraits) {
        this.traits = traits
        shift = ShiftState()
        buffer.clear()
        buffer.synchronize()
    }

    /** A null [inputMethod] types each key directly. */
    fun configure(layout: Layout, inputMethod: InputMethod?, context: InputContext) {
        if (layout.id != this.layout.id) shift = ShiftState()
        this.layout = layout
        this.inputMethod = inputMethod ?: DirectInputMethod
        this.context = context
        reset()
    }

    fun synchronize() {
        if (!buffer.synchronize() || !buffer.text.endsWith(composition.text)) reset()
    }

    fun applyShift(text: String): String = if (shift.isActive) layout.applyShift(text) else text

    fun send(event: InputEvent) {
        val deletesSelection = event is InputEvent.Text || event == InputEvent.Space || event == InputEvent.Backspace
        if (buffer.hasSelection && deletesSelection) {
            buffer.deleteSelection()
            if (event == InputEvent.Backspace) return reset()
        }
        val result = if (buffer.hasSelection) InputResult.UNHANDLED else inputMethod.handle(event, recentText)
        if (result.skippedText.isEmpty()) buffer.apply(result.edit) else replace(result.edit, result.skippedText)
        if (!result.isConsumed) applyDefault(event)
        previousEvent = event
        previousEventTimeMs = host.getTimeMs()
        refresh()
    }

    /** Inserts [text] as it is, after ending the composition. */
    fun insert(text: String) {
        send(InputEvent.Commit)
        buffer.apply(TextEdit(insertedText = text))
        reset()
    }

    /**
     * Moves the cursor past [skippedText], then applies [edit] only if its deleted text precedes the cursor. Returns
     * whether it did.
     */
    fun replace(edit: TextEdit, skippedText: String = ""): Boolean {
        buffer.skipText(skippedText)
        val isVerified = buffer.verifySuffix(edit.deletedText)
        if (isVerified) buffer.apply(edit) else buffer.synchronize()
        reset()
        return isVerified
    }

    /** Composes [sampleText] without an edit, so that the first key press does not load code and dictionary pages. */
    fun warmUp(sampleText: String) {
        if (previousEvent != null) return
        inputMethod.handle(InputEvent.Text(sampleText), "")
        inputMethod.getComposition(sampleText)
        resetInputMethod()
        updateComposition()
    }

    fun reset() {
        resetInputMethod()
        previousEvent = null
        refresh()
    }

    private fun resetInputMethod() = inputMethod.reset(context.copy(restOfLine = buffer.restOfLine))

    private fun updateComposition() {
        composition = if (buffer.hasSelection) Composition() else inputMethod.getComposition(recentText)
    }

    private fun refresh() {
        updateComposition()
        host.textField.markComposingText(composition.text.length)
        shift.update(layout.hasAutomaticCapitals && isCapitalExpected(recentText, traits.capitalization))
    }

    private fun applyDefault(event: InputEvent) {
        when (event) {
            is InputEvent.Text -> typeText(event.text)

            is InputEvent.MultiTap -> buffer.apply(TextEdit(buffer.getLastGrapheme(), event.text))

            is InputEvent.MoveCursor -> {
                buffer.moveCursor(event.offset)
                resetInputMethod()
            }

            InputEvent.Backspace -> buffer.deleteGrapheme()

            InputEvent.Space -> typeSpace()

            InputEvent.Convert -> typeText(" ")

            InputEvent.Enter -> typeEnter()

            is InputEvent.SelectCandidate, InputEvent.KanaModifier, InputEvent.Commit -> Unit
        }
    }

    private fun typeText(text: String) = buffer.apply(TextEdit(insertedText = text))

    private fun typeEnter() {
        if (traits.action == FieldAction.NEWLINE) typeText("\n") else host.textField.performAction()
    }

    private fun typeSpace() {
        val isRecent = host.getTimeMs() - previousEventTimeMs <= DOUBLE_SPACE_INTERVAL_MS
        val isDoubleSpace = previousEvent == InputEvent.Space && isRecent && traits.type == FieldType.TEXT
        val followsWord =
            buffer.text.endsWith(' ') &&
                buffer.text.dropLast(1).trimEnd { it in CLOSING_MARKS }.lastOrNull()?.isLetterOrDigit() == true
        val fullStop = TextEdit(" ", layout.symbolReplacements["."] ?: ". ")
        buffer.apply(if (isDoubleSpace && followsWord) fullStop else TextEdit(insertedText = " "))
    }
}
