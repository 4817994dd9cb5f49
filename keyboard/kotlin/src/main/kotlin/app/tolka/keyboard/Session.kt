package app.tolka.keyboard

import app.tolka.keyboard.editing.Editor
import app.tolka.keyboard.editing.FieldTraits
import app.tolka.keyboard.input.InputEvent
import app.tolka.keyboard.render.Control
import app.tolka.keyboard.storage.LearnedStorage
import app.tolka.keyboard.touch.Scroller
import app.tolka.keyboard.translation.AssistController
import app.tolka.keyboard.translation.CommitQueue
import app.tolka.keyboard.translation.Gateway
import app.tolka.keyboard.translation.PreviewController
import app.tolka.keyboard.translation.Replacer

/** What is shown in place of the keys or, for [LAYOUTS], of the toolbar. */
internal enum class Panel { KEYS, LAYOUTS, CANDIDATES, LANGUAGES, EMOJI, PREVIEW, REPLIES, WRITE_TOOLS, COPIED_TEXT }

/** The keyboard's controllers, their lifecycle and the visible panel. */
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
    val keyHandler = KeyHandler(this)
    var panel = Panel.KEYS
        private set

    fun start(traits: FieldTraits) {
        settings.reload()
        discardTransientLearning()
        learnedStorage.isPersistent = settings.state?.isHistoryEnabled != false
        if (learnedStorage.applyReset(settings.prefs.learnedWordsResetAtMs)) layouts.discardInputMethod()
        gateway.canSend = traits.canSend
        editor.start(traits)
        layouts.start()
        eventLoop.schedule(0, layouts::warmUp)
        showPanel(Panel.KEYS)
        commitQueue.flush()
    }

    fun stop() {
        gateway.canSend = false
        showPanel(Panel.KEYS)
        layouts.save()
        discardTransientLearning()
        editor.buffer.clear()
        editor.reset()
    }

    /** With history off, what was learned lasts only until the keyboard hides or the focus moves. */
    private fun discardTransientLearning() {
        if (learnedStorage.isPersistent) return
        learnedStorage.discardTransientTexts()
        layouts.discardInputMethod()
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
}
