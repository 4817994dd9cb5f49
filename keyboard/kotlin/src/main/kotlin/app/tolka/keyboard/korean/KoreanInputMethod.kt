package app.tolka.keyboard.korean

import app.tolka.keyboard.input.Composition
import app.tolka.keyboard.input.InputContext
import app.tolka.keyboard.input.InputEnvironment
import app.tolka.keyboard.input.InputEvent
import app.tolka.keyboard.input.InputMethod
import app.tolka.keyboard.input.InputResult
import app.tolka.keyboard.input.TextEdit

/** Two-set (dubeolsik) Hangul composition. */
class KoreanInputMethod(environment: InputEnvironment) : InputMethod {
    private val table = HangulTable(environment.dataFiles)

    /** The keys of the block being composed. */
    private var keys = ""

    private val block: String
        get() = table.composeBlock(keys).orEmpty()

    override fun reset(context: InputContext) {
        keys = ""
    }

    override fun handle(event: InputEvent, textBeforeCursor: String): InputResult = when {
        event is InputEvent.Text && table.composeBlock(event.text) != null -> appendJamo(event.text)

        event is InputEvent.Backspace && keys.isNotEmpty() -> replaceBlock(keys.dropLast(1))

        else -> {
            keys = ""
            InputResult.UNHANDLED
        }
    }

    override fun getComposition(textBeforeCursor: String) = Composition(text = block)

    private fun appendJamo(jamo: String): InputResult {
        if (table.composeBlock(keys + jamo) != null) return replaceBlock(keys + jamo)
        // A vowel takes the last consonant of the block as its initial.
        val nextKeys = keys.takeLast(1) + jamo
        val isSyllable = table.composeBlock(nextKeys)?.single()?.let { it in '가'..'힣' } == true
        if (!isSyllable) return replaceBlock(jamo, committedText = block)
        return replaceBlock(nextKeys, committedText = table.composeBlock(keys.dropLast(1)).orEmpty())
    }

    private fun replaceBlock(nextKeys: String, committedText: String = ""): InputResult {
        val deletedText = block
        keys = nextKeys
        return InputResult(TextEdit(deletedText, committedText + block))
    }
}
