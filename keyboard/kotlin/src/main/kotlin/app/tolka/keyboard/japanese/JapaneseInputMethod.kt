package app.tolka.keyboard.japanese

import app.tolka.keyboard.input.Candidate
import app.tolka.keyboard.input.Composition
import app.tolka.keyboard.input.InputContext
import app.tolka.keyboard.input.InputEnvironment
import app.tolka.keyboard.input.InputEvent
import app.tolka.keyboard.input.InputMethod
import app.tolka.keyboard.input.InputResult
import app.tolka.keyboard.input.TextEdit

/** Kana and romaji input with kana-to-kanji conversion. */
class JapaneseInputMethod(environment: InputEnvironment) : InputMethod {
    private val resources = JapaneseResources(environment)
    private var composer = KanaComposer(resources, InputContext())

    override fun reset(context: InputContext) {
        composer = KanaComposer(resources, context)
    }

    override fun handle(event: InputEvent, textBeforeCursor: String): InputResult {
        val deletedText = composer.text
        val committedText = when {
            event is InputEvent.Text -> appendText(event.text)
            composer.reading.isEmpty() -> null
            else -> editComposition(event)
        }
        if (committedText != null) return InputResult(TextEdit(deletedText, committedText + composer.text))
        return InputResult(TextEdit(deletedText, composer.acceptSelection() + composer.acceptReading()), false)
    }

    override fun getComposition(textBeforeCursor: String) = Composition(
        text = composer.text,
        candidates = composer.candidates.mapIndexed { index, conversion ->
            Candidate(conversion.text, isHighlighted = index == (composer.selectedIndex ?: 0))
        },
        needsConfirmation = composer.reading.isNotEmpty(),
    )

    override fun save() = resources.history.save()

    /** Returns the text that [text] commits, or null when it cannot be part of a reading. */
    private fun appendText(text: String): String? {
        if (text.length != 1 || text[0] <= ' ') return null
        val isFull = composer.reading.length >= MAX_READING_LENGTH
        if (isFull && composer.selectedIndex == null) composer.selectNextCandidate()
        return composer.acceptSelection().also { composer.append(text) }
    }

    /** Returns the text that [event] commits, or null when it ends the composition and keeps its default behaviour. */
    private fun editComposition(event: InputEvent): String? {
        val reading = composer.reading
        when (event) {
            is InputEvent.Text, InputEvent.Commit -> return null

            InputEvent.Enter -> return confirmComposition()

            is InputEvent.SelectCandidate ->
                if (event.index in composer.candidates.indices) return composer.acceptCandidate(event.index)

            is InputEvent.MultiTap -> composer.replaceReading(reading.dropLast(1) + event.text)

            is InputEvent.MoveCursor -> composer.resizeFocus(event.offset)

            InputEvent.Space, InputEvent.Convert -> composer.selectNextCandidate()

            InputEvent.KanaModifier ->
                composer.replaceReading(reading.dropLast(1) + resources.kanaCycles.getNextForm(reading.last()))

            InputEvent.Backspace ->
                if (composer.selectedIndex == null) {
                    composer.replaceReading(reading.dropLast(1))
                } else {
                    composer.cancelSelection()
                }
        }
        return ""
    }

    private fun confirmComposition(): String {
        if (composer.selectedIndex == null) return composer.acceptReading()
        return composer.acceptSelection().also { if (composer.reading.isNotEmpty()) composer.focusFirstSegment() }
    }

    private companion object {
        /** Keeps the composition within the text that the keyboard tracks before the cursor. */
        const val MAX_READING_LENGTH = 160
    }
}
