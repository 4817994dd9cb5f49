package app.tolka.keyboard

import app.tolka.keyboard.input.InputEvent
import app.tolka.keyboard.input.KeyPoint
import app.tolka.keyboard.layout.Key
import app.tolka.keyboard.layout.KeyFunction
import app.tolka.keyboard.layout.Page

private const val MULTI_TAP_INTERVAL_MS = 800

private class MultiTap(val key: Key, val index: Int, val event: InputEvent)

/** What each key does. */
internal class KeyHandler(private val session: Session) {
    private val editor = session.editor
    private val layouts = session.layouts
    private var multiTap: MultiTap? = null

    fun playFeedback(key: Key) {
        if (session.settings.prefs.isHapticsEnabled) session.host.playHaptic()
        if (!session.settings.prefs.isSoundEnabled) return
        session.host.playSound(
            when (key.function) {
                null -> KeySound.CHARACTER
                KeyFunction.BACKSPACE -> KeySound.DELETE
                KeyFunction.SPACE -> KeySound.SPACE
                KeyFunction.ENTER -> KeySound.ENTER
                else -> KeySound.MODIFIER
            },
        )
    }

    /** Types an alternate or a flick of [key]. */
    fun typeChoice(key: Key, choice: String) {
        if (!key.isEmoji) return editor.send(InputEvent.Text(editor.applyShift(choice)))
        editor.insert(choice)
        if (editor.traits.canLearn) session.emojiPicker.addRecent(choice)
    }

    /** [touchOffset] is relative to the centre of the key, in key widths and row heights. */
    fun pressKey(key: Key, touchOffset: KeyPoint? = null) {
        if (session.panel == Panel.LAYOUTS || session.panel == Panel.KEYS) session.showPanel(Panel.KEYS)
        when (key.function) {
            null -> typeCharacter(key, touchOffset)
            KeyFunction.SHIFT -> editor.shift.press(session.eventLoop.timeMs)
            KeyFunction.BACKSPACE -> editor.send(InputEvent.Backspace)
            KeyFunction.SPACE -> typeSpace()
            KeyFunction.ENTER -> editor.send(InputEvent.Enter)
            KeyFunction.CONVERT -> editor.send(InputEvent.Convert)
            KeyFunction.KANA_MODIFIER -> editor.send(InputEvent.KanaModifier)
            KeyFunction.CURSOR_LEFT -> editor.send(InputEvent.MoveCursor(-1))
            KeyFunction.CURSOR_RIGHT -> moveCursorRight()
            KeyFunction.GLOBE -> switchLayout()
            KeyFunction.EMOJI -> session.showPanel(Panel.EMOJI)
            KeyFunction.LATIN -> layouts.toggleLatin()
            KeyFunction.LETTERS -> layouts.page = Page.LETTERS
            KeyFunction.SYMBOLS -> layouts.page = Page.SYMBOLS
            KeyFunction.MORE_SYMBOLS -> layouts.page = Page.MORE_SYMBOLS
        }
    }

    private fun switchLayout() {
        if (layouts.enabledLayouts.size > 1) layouts.selectNext() else session.host.switchToNextKeyboard()
    }

    /** During a multi-tap, the right arrow only ends it. */
    private fun moveCursorRight() {
        if (getMultiTap() == null) editor.send(InputEvent.MoveCursor(1))
        multiTap = null
    }

    /** Returns the multi-tap that another tap would continue. */
    private fun getMultiTap(): MultiTap? {
        val isRecent = session.eventLoop.timeMs - editor.previousEventTimeMs <= MULTI_TAP_INTERVAL_MS
        return multiTap?.takeIf { isRecent && it.event == editor.previousEvent }
    }

    private fun typeCharacter(key: Key, touchOffset: KeyPoint?) {
        if (key.isEmoji) return typeChoice(key, key.text)
        val cycleIndex = getMultiTap()?.takeIf { it.key == key }?.let { (it.index + 1) % key.multiTapCycle.size }
        val touch = layouts.keyCenters[key.text]?.let { center ->
            touchOffset?.let { KeyPoint(center.x + it.x, center.y + it.y) }
        }
        val event = when (cycleIndex) {
            null -> InputEvent.Text(editor.applyShift(key.text), touch)
            else -> InputEvent.MultiTap(key.multiTapCycle[cycleIndex])
        }
        editor.send(event)
        multiTap = if (key.multiTapCycle.isEmpty()) null else MultiTap(key, cycleIndex ?: 0, event)
        if (key.text == "'" && layouts.page == Page.SYMBOLS) layouts.page = Page.LETTERS
    }

    /** A space after punctuation returns to the letters; one after a digit does not. */
    private fun typeSpace() {
        val isSymbolPage = layouts.page == Page.SYMBOLS || layouts.page == Page.MORE_SYMBOLS
        if (isSymbolPage && editor.buffer.text.lastOrNull()?.isDigit() == false) layouts.page = Page.LETTERS
        editor.send(InputEvent.Space)
    }
}
