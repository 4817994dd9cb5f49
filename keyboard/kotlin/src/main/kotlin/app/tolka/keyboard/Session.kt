package app.tolka.keyboard

import app.tolka.keyboard.editing.Editor
import app.tolka.keyboard.editing.FieldTraits
import app.tolka.keyboard.input.InputEvent
import app.tolka.keyboard.input.KeyPoint
import app.tolka.keyboard.layout.Key
import app.tolka.keyboard.layout.KeyFunction
import app.tolka.keyboard.layout.Page
import app.tolka.keyboard.render.Control
import app.tolka.keyboard.storage.LearnedStorage
import app.tolka.keyboard.touch.Scroller
import app.tolka.keyboard.translation.AssistController
import app.tolka.keyboard.translation.CommitQueue
import app.tolka.keyboard.translation.Gateway
import app.tolka.keyboard.translation.PreviewController
import app.tolka.keyboard.translation.Replacer

/** What is shown in place of the keys or, for [LAYOUTS], of the toolbar. */
internal enum class Panel { KEYS, LAYOUTS, CANDIDATES, LANGUAGES, EMOJI, REPLIES, WRITE_TOOLS, COPIED_TEXT }

private const val MULTI_TAP_INTERVAL_MS = 800

private class MultiTap(val key: Key, val index: Int, val event: InputEvent)

/** The state of the keyboard, and what its keys do. */
internal class Session(val host: KeyboardHost, services: KeyboardServices, val eventLoop: EventLoop) {
    val data = KeyboardData(services.dataFiles)
    val settings = Settings(services.sharedStore, data, host)
    val editor = Editor(host)
    private val learnedStorage = LearnedStorage(services.learnedDocuments)
    val layouts = LayoutController(data, settings, learnedStorage, editor)
    val emojiPicker = EmojiPicker(data, learnedStorage, host)
    val scroller = Scroller(eventLoop)
    val gateway = Gateway(services.api, settings, eventLoop, host)
    val commitQueue = CommitQueue(services.sharedStore.documents, gateway, eventLoop)
    val replacer = Replacer(editor)
    val preview = PreviewController(this)
    val assist = AssistController(this)
    private var multiTap: MultiTap? = null
    var panel = Panel.KEYS
        private set

    fun start(traits: FieldTraits) {
        settings.reload()
        if (learnedStorage.applyReset(settings.prefs.learnedWordsResetAtMs)) layouts.discardInputMethod()
        gateway.canSend = traits.canSend
        editor.start(traits)
        layouts.start()
        showPanel(Panel.KEYS)
        commitQueue.flush()
    }

    fun stop() {
        gateway.canSend = false
        showPanel(Panel.KEYS)
        layouts.save()
        editor.buffer.clear()
        editor.reset()
    }

    fun showPanel(nextPanel: Panel) {
        panel = nextPanel
        scroller.reset()
        assist.clear()
        if (panel != Panel.KEYS && panel != Panel.CANDIDATES && panel != Panel.LAYOUTS) editor.send(InputEvent.Commit)
        when (panel) {
            Panel.EMOJI -> emojiPicker.open()
            Panel.REPLIES -> assist.requestReplies()
            Panel.WRITE_TOOLS -> assist.rewriteDraft(null)
            Panel.COPIED_TEXT -> assist.translateCopiedText()
            else -> Unit
        }
    }

    fun togglePanel(toggledPanel: Panel) = showPanel(if (panel == toggledPanel) Panel.KEYS else toggledPanel)

    fun selectCandidate(index: Int) {
        editor.send(InputEvent.SelectCandidate(index))
        showPanel(Panel.KEYS)
    }

    fun tapButton(button: Control?) {
        val onTap = button?.onTap ?: return
        if (settings.prefs.isHapticsEnabled) host.playHaptic()
        onTap()
    }

    fun playFeedback(key: Key) {
        if (settings.prefs.isHapticsEnabled) host.playHaptic()
        if (!settings.prefs.isSoundEnabled) return
        host.playSound(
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
        if (editor.traits.canLearn) emojiPicker.addRecent(choice)
    }

    /** [touchOffset] is relative to the centre of the key, in key widths and row heights. */
    fun pressKey(key: Key, touchOffset: KeyPoint? = null) {
        if (panel == Panel.LAYOUTS || panel == Panel.KEYS) showPanel(Panel.KEYS)
        when (key.function) {
            null -> typeCharacter(key, touchOffset)
            KeyFunction.SHIFT -> editor.shift.press(eventLoop.timeMs)
            KeyFunction.BACKSPACE -> editor.send(InputEvent.Backspace)
            KeyFunction.SPACE -> typeSpace()
            KeyFunction.ENTER -> editor.send(InputEvent.Enter)
            KeyFunction.CONVERT -> editor.send(InputEvent.Convert)
            KeyFunction.KANA_MODIFIER -> editor.send(InputEvent.KanaModifier)
            KeyFunction.CURSOR_LEFT -> editor.send(InputEvent.MoveCursor(-1))
            KeyFunction.CURSOR_RIGHT -> moveCursorRight()
            KeyFunction.GLOBE -> switchLayout()
            KeyFunction.EMOJI -> showPanel(Panel.EMOJI)
            KeyFunction.LATIN -> layouts.toggleLatin()
            KeyFunction.LETTERS -> layouts.page = Page.LETTERS
            KeyFunction.SYMBOLS -> layouts.page = Page.SYMBOLS
            KeyFunction.MORE_SYMBOLS -> layouts.page = Page.MORE_SYMBOLS
        }
    }

    private fun switchLayout() {
        if (layouts.enabledLayouts.size > 1) layouts.selectNext() else host.switchToNextKeyboard()
    }

    /** During a multi-tap, the right arrow only ends it. */
    private fun moveCursorRight() {
        if (getMultiTap() == null) editor.send(InputEvent.MoveCursor(1))
        multiTap = null
    }

    /** Returns the multi-tap that another tap would continue. */
    private fun getMultiTap(): MultiTap? {
        val isRecent = eventLoop.timeMs - editor.previousEventTimeMs <= MULTI_TAP_INTERVAL_MS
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
