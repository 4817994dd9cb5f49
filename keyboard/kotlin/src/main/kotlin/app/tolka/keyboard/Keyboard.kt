package app.tolka.keyboard

import app.tolka.keyboard.editing.FieldTraits
import app.tolka.keyboard.render.AccessibilityNode
import app.tolka.keyboard.render.Point
import app.tolka.keyboard.render.RenderModel
import app.tolka.keyboard.render.Scene
import app.tolka.keyboard.storage.DataFiles
import app.tolka.keyboard.touch.TouchPhase
import app.tolka.keyboard.touch.TouchTracker
import app.tolka.keyboard.translation.Notice
import app.tolka.keyboard.views.buildScene
import app.tolka.shared.DocumentStore
import app.tolka.shared.SharedStore
import app.tolka.shared.TolkaApi

/**
 * @property learnedDocuments private to the keyboard and excluded from backups.
 * @property api must run its callbacks on the main thread.
 */
class KeyboardServices(
    val dataFiles: DataFiles,
    val sharedStore: SharedStore,
    val learnedDocuments: DocumentStore,
    val api: TolkaApi,
)

/**
 * The whole keyboard. A shell forwards events to it, and paints [renderModel] when [KeyboardHost.requestRender] is
 * called.
 */
class Keyboard(private val host: KeyboardHost, services: KeyboardServices, display: Display) {
    internal val session = Session(host, services, EventLoop(host, ::finishEvent))
    private val touchTracker = TouchTracker(this)
    private var cachedScene: Scene? = null
    internal val scene: Scene get() = cachedScene
        ?: buildScene(session, display, touchTracker.presses).also { cachedScene = it }

    var display = display
        set(value) {
            if (field == value) return
            field = value
            runEvent(touchTracker::cancelAll)
        }

    val renderModel: RenderModel get() = scene.renderModel

    /** In reading order. */
    val accessibilityNodes: List<AccessibilityNode> get() = scene.controls.map { createAccessibilityNode(it, session) }

    init {
        session.settings.reload()
    }

    /** Call when the keyboard appears and when another field takes the focus. Reads the app's settings again. */
    fun startInput(traits: FieldTraits) = runEvent {
        touchTracker.cancelAll()
        session.start(traits)
    }

    /** Call when the keyboard hides. Saves learned words and forgets the field's text. */
    fun finishInput() = runEvent {
        touchTracker.cancelAll()
        session.stop()
    }

    /** Call when the field's text or selection may have changed. Changes that the keyboard made itself are ignored. */
    fun handleFieldChange() = runEvent { session.editor.synchronize() }

    fun handleTouch(phase: TouchPhase, pointerId: Int, point: Point) {
        val previousAppearance = touchTracker.getAppearance()
        touchTracker.handle(phase, pointerId, point)
        if (phase != TouchPhase.MOVE || touchTracker.getAppearance() != previousAppearance) finishEvent()
    }

    fun setOnline(isOnline: Boolean) = runEvent {
        session.gateway.isOnline = isOnline
        session.commitQueue.flush()
        if (session.preview.notice == Notice.OFFLINE) session.preview.retry()
    }

    /** Activates an accessibility node, or runs its custom action at [actionIndex]. */
    fun activateNode(id: String, actionIndex: Int? = null) = runEvent {
        scene.findControl(id)?.let { activateControl(it, actionIndex, session) }
    }

    internal fun runEvent(action: () -> Unit) {
        action()
        finishEvent()
    }

    private fun finishEvent() {
        val isConverting = session.editor.composition.needsConfirmation
        if (session.panel == Panel.CANDIDATES && !isConverting) session.showPanel(Panel.KEYS)
        session.preview.update()
        if (session.panel == Panel.PREVIEW && session.preview.currentPreview == null) session.showPanel(Panel.KEYS)
        cachedScene = null
        host.requestRender()
    }
}
