package app.tolka.keyboard.editing

import app.tolka.keyboard.KeyboardHost
import app.tolka.keyboard.input.Composition
import app.tolka.keyboard.input.InputContext
import app.tolka.keyboard.input.InputEvent
import app.tolka.keyboard.input.InputMethod
import app.tolka.keyboard.input.InputResult
import app.tolka.keyboard.input.TextEdit
import app.tolka.keyboard.layout.Layout
import app.tolka.keyboard.layout.splitItems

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
        buffer.apply(result.edit)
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

    /** Applies [edit] only if the field still ends with its deleted text, and returns whether it did. */
    fun replace(edit: TextEdit): Boolean {
        val isVerified = buffer.verifySuffix(edit.deletedText)
        if (isVerified) buffer.apply(edit) else buffer.synchronize()
        reset()
        return isVerified
    }

    fun reset() {
        inputMethod.reset(context)
        previousEvent = null
        refresh()
    }

    private fun refresh() {
        composition = if (buffer.hasSelection) Composition() else inputMethod.getComposition(recentText)
        host.textField.markComposingText(composition.text.length)
        shift.update(layout.hasAutomaticCapitals && isCapitalExpected(recentText, traits.capitalization))
    }

    private fun applyDefault(event: InputEvent) {
        when (event) {
            is InputEvent.Text -> typeText(event.text)

            is InputEvent.MultiTap -> buffer.apply(TextEdit(buffer.getLastGrapheme(), event.text))

            is InputEvent.MoveCursor -> {
                buffer.moveCursor(event.offset)
                inputMethod.reset(context)
            }

            InputEvent.Backspace -> buffer.deleteGrapheme()

            InputEvent.Space -> typeSpace()

            InputEvent.Convert -> typeText(" ")

            InputEvent.Enter -> typeEnter()

            is InputEvent.SelectCandidate, InputEvent.KanaModifier, InputEvent.Commit -> Unit
        }
    }

    private fun typeText(text: String) {
        val followsAutomaticSpace = previousEvent is InputEvent.SelectCandidate && buffer.text.endsWith(' ')
        val removesSpace = followsAutomaticSpace && text in splitItems(layout.attachedPunctuation)
        buffer.apply(TextEdit(if (removesSpace) " " else "", text))
    }

    private fun typeEnter() {
        if (traits.action == FieldAction.NEWLINE) typeText("\n") else host.textField.performAction()
    }

    private fun typeSpace() {
        val isRecent = host.getTimeMs() - previousEventTimeMs <= DOUBLE_SPACE_INTERVAL_MS
        val isDoubleSpace = previousEvent == InputEvent.Space && isRecent && traits.type == FieldType.TEXT
        val followsWord = buffer.text.endsWith(' ') && buffer.text.dropLast(1).lastOrNull()?.isLetterOrDigit() == true
        val fullStop = TextEdit(" ", layout.symbolReplacements["."] ?: ". ")
        buffer.apply(if (isDoubleSpace && followsWord) fullStop else TextEdit(insertedText = " "))
    }
}
