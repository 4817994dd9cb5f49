package app.tolka.tool

import app.tolka.keyboard.Keyboard
import app.tolka.keyboard.KeyboardServices
import app.tolka.keyboard.input.Composition
import app.tolka.keyboard.input.InputEvent
import app.tolka.keyboard.layout.FlickDirection
import app.tolka.keyboard.layout.KeyFunction
import app.tolka.keyboard.render.Control
import app.tolka.keyboard.render.Point
import app.tolka.keyboard.touch.TouchPhase
import app.tolka.shared.SharedStore
import app.tolka.shared.TolkaApi
import com.google.gson.JsonObject

private const val KEY_INTERVAL_MS = 100L
private const val MULTI_TAP_PAUSE_MS = 1000L
private const val FLICK_LENGTH = 40.0

private fun createMethodPrefs(usesVni: Boolean) =
    JsonObject().apply { addProperty("vietnameseMethod", if (usesVni) "vni" else "telex") }

/** The whole keyboard over a [SimulatedField], operated through touches as a user would. */
class KeyboardDriver(
    private val scenario: Scenario,
    val store: SharedStore = scenario.createStore(),
    val api: TolkaApi = ScriptedApi(),
) {
    constructor(layoutId: String, usesVni: Boolean = false) :
        this(Scenario(layoutId, createMethodPrefs(usesVni)))

    private val pointsByTarget = mutableMapOf<String, Point>()
    val learnedDocuments = MemoryStorage()
    val textField = SimulatedField(scenario.field.showsLastLineOnly).apply {
        setText(scenario.field.text + scenario.field.textAfterCursor)
        select(scenario.field.text.length, scenario.field.text.length)
    }
    val host = SimulatedHost(textField, scenario.hasFullAccess, scenario.timeMs).apply {
        clipboardText = scenario.clipboardText
    }
    var keyboard = openKeyboard()
        private set

    /** Runs the delivery of each touch, which lets a benchmark time it. */
    var wrapTouch: (() -> Unit) -> Unit = { it() }

    val fieldText: String get() = textField.text
    val composition: Composition get() = keyboard.session.editor.composition

    /**
     * Taps or flicks the key of each character, with shift where needed. A character that is on no key is sent
     * directly.
     */
    fun type(text: String) = text.codePoints().forEach { typeCharacter(Character.toString(it)) }

    /** [target] is a key's text or function, or the id of a button. */
    fun press(target: String) {
        touchDown(target)
        touchUp(target)
        host.advanceTime(KEY_INTERVAL_MS)
    }

    fun touchDown(target: String) {
        val frame = findControl(target).let { checkNotNull(it.keyFrame.intersect(it.frame)) }
        touch(TouchPhase.DOWN, target, Point(frame.centerX, frame.centerY))
    }

    fun touchMove(target: String, offset: Point) = pointsByTarget.getValue(target).let {
        touch(TouchPhase.MOVE, target, Point(it.x + offset.x, it.y + offset.y))
    }

    fun touchUp(target: String, phase: TouchPhase = TouchPhase.UP) =
        touch(phase, target, pointsByTarget.getValue(target))

    internal fun flick(target: String, direction: FlickDirection) {
        touchDown(target)
        touchMove(target, Point(direction.columnOffset * FLICK_LENGTH, direction.rowOffset * FLICK_LENGTH))
        touchUp(target)
    }

    /** Chooses a candidate, whether or not it is scrolled into view. */
    fun pick(candidateText: String) {
        val index = composition.candidates.indexOfFirst { it.text == candidateText }
        require(index >= 0) { "\"$candidateText\" is not among ${composition.candidates.map { it.text }}" }
        keyboard.runEvent { keyboard.session.selectCandidate(index) }
    }

    /** Empties the field and clears learned data. */
    fun restart() {
        textField.setText("")
        store.updatePrefs { it.copy(learnedWordsResetAtMs = it.learnedWordsResetAtMs + 1) }
        keyboard.startInput(scenario.field.traits)
    }

    /** Hides the keyboard, and opens a new one over the same storage and an empty field. */
    fun reopen() {
        keyboard.finishInput()
        textField.setText("")
        keyboard = openKeyboard()
    }

    internal fun findControl(target: String): Control {
        val controls = keyboard.scene.controls
        val control = controls.findLast { it.key?.text == target } ?: controls.find { it.id == target }
        return requireNotNull(control) { "\"$target\" is not among ${controls.map { it.id }}" }
    }

    private fun openKeyboard() =
        Keyboard(host, KeyboardServices(repositoryDataFiles, store, learnedDocuments, api), scenario.display).apply {
            startInput(scenario.field.traits)
        }

    private fun touch(phase: TouchPhase, target: String, point: Point) {
        pointsByTarget[target] = point
        val pointerId = pointsByTarget.keys.indexOf(target)
        wrapTouch { keyboard.handleTouch(phase, pointerId, point) }
    }

    private fun typeCharacter(character: String) {
        val keys = keyboard.scene.controls.mapNotNull { it.key }
        val layout = keyboard.session.layouts.layout
        val key = keys.find { it.function == null && (it.text == character || layout.applyShift(it.text) == character) }
        val flickKey = keys.find { character in it.flicks }
        when {
            character == " " -> press(if (keys.any { it.function == KeyFunction.CONVERT }) "convert" else "space")

            character == "\n" -> press("enter")

            key != null -> {
                if (key.multiTapCycle.isNotEmpty()) host.advanceTime(MULTI_TAP_PAUSE_MS)
                if (keyboard.session.editor.applyShift(key.text) != character) press("shift")
                press(key.text)
            }

            flickKey != null -> flick(flickKey.text, FlickDirection.entries[flickKey.flicks.indexOf(character)])

            else -> keyboard.runEvent { keyboard.session.editor.send(InputEvent.Text(character)) }
        }
    }
}
