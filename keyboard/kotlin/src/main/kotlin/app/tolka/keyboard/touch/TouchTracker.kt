package app.tolka.keyboard.touch

import app.tolka.keyboard.Keyboard
import app.tolka.keyboard.Panel
import app.tolka.keyboard.input.InputEvent
import app.tolka.keyboard.input.KeyPoint
import app.tolka.keyboard.layout.FlickDirection
import app.tolka.keyboard.layout.Key
import app.tolka.keyboard.layout.KeyFunction
import app.tolka.keyboard.render.Point
import app.tolka.keyboard.render.ScrollArea
import kotlin.math.abs
import kotlin.math.hypot
import kotlin.math.sign

enum class TouchPhase { DOWN, MOVE, UP, CANCEL }

private const val LONG_PRESS_DELAY_MS = 350L
private const val REPEAT_DELAY_MS = 400L
private const val REPEAT_INTERVAL_MS = 55L
private const val MAX_FLING_PAUSE_MS = 80
private const val TOUCH_SLOP = 10.0
private const val FLICK_DISTANCE = 18.0
private const val CURSOR_START_DISTANCE = 20.0
private const val CURSOR_STEP_DISTANCE = 10.0
private val REPEATING_FUNCTIONS = setOf(KeyFunction.BACKSPACE, KeyFunction.CURSOR_LEFT, KeyFunction.CURSOR_RIGHT)

/** Turns the touches of all fingers into key presses, taps, flicks, cursor moves and scrolling. */
internal class TouchTracker(private val keyboard: Keyboard) {
    private val session = keyboard.session
    private val pressesByPointer = linkedMapOf<Int, Press>()
    private val eventLoop = session.eventLoop

    val presses: Collection<Press> get() = pressesByPointer.values

    fun handle(phase: TouchPhase, pointerId: Int, point: Point) {
        if (phase == TouchPhase.DOWN) {
            remove(pointerId)
            return begin(pointerId, point)
        }
        val press = pressesByPointer[pointerId] ?: return
        if (phase != TouchPhase.CANCEL && point != press.point) move(press, point)
        if (phase == TouchPhase.UP) finish(press)
        if (phase != TouchPhase.MOVE) remove(pointerId)
    }

    /** Changes when a move changes what is drawn; most moves only jitter within a key. */
    fun getAppearance(): List<Any?> = presses.flatMap {
        val isDragging = it.mode == PressMode.SCROLL || it.mode == PressMode.CURSOR
        listOf(it.control?.id, it.alternates?.selectedIndex, it.flickDirection, it.point.takeIf { isDragging })
    }

    fun cancelAll() = pressesByPointer.keys.toList().forEach(::remove)

    private fun remove(pointerId: Int) {
        val press = pressesByPointer.remove(pointerId) ?: return
        press.timer?.cancel()
        if (press.key?.function == KeyFunction.SHIFT) session.editor.shift.release()
    }

    private fun begin(pointerId: Int, point: Point) {
        // A new finger first completes the keys that are still down, so that fast typing keeps its order.
        presses.filter { it.key != null && it.mode == PressMode.TAP }.forEach { keyboard.runEvent { finish(it) } }
        val scene = keyboard.scene
        val stopsFling = session.scroller.stopFling()
        val control = if (stopsFling) null else scene.findControl(point)
        val press = Press(control, scene.scrollAreas.find { point in it.frame }, point, eventLoop.timeMs)
        pressesByPointer[pointerId] = press
        val key = press.key ?: return
        if (press.scrollArea == null) session.keyHandler.playFeedback(key)
        if (key.function == KeyFunction.SHIFT || key.function in REPEATING_FUNCTIONS) {
            press.mode = PressMode.FINISHED
            session.keyHandler.pressKey(key)
            if (key.function != KeyFunction.SHIFT) scheduleRepeat(press, key, REPEAT_DELAY_MS)
        } else {
            scheduleLongPress(press)
        }
    }

    private fun scheduleRepeat(press: Press, key: Key, delayMs: Long) {
        press.timer = eventLoop.schedule(delayMs) {
            session.keyHandler.pressKey(key)
            scheduleRepeat(press, key, REPEAT_INTERVAL_MS)
        }
    }

    private fun scheduleLongPress(press: Press) {
        val control = press.control ?: return
        val key = control.key ?: return
        press.timer?.cancel()
        press.timer = eventLoop.schedule(LONG_PRESS_DELAY_MS) {
            when {
                key.flicks.isNotEmpty() -> press.showsFlickGuide = true

                key.alternates.isNotEmpty() ->
                    press.alternates =
                        AlternatesPopup(key.alternates, control.keyFrame, keyboard.scene.bounds)

                key.function == KeyFunction.GLOBE -> {
                    press.mode = PressMode.FINISHED
                    session.showPanel(Panel.LAYOUTS)
                }
            }
        }
    }

    private fun move(press: Press, point: Point) {
        val distance = hypot(point.x - press.start.x, point.y - press.start.y)
        val isDragging = press.mode == PressMode.SCROLL || distance > TOUCH_SLOP
        val key = press.key
        when {
            press.mode == PressMode.FINISHED -> Unit

            press.alternates != null -> if (isDragging) press.alternates?.select(point)

            press.scrollArea != null -> if (isDragging) scroll(press, press.scrollArea, point)

            key?.function == KeyFunction.SPACE -> dragCursor(press, point)

            key != null && key.flicks.isNotEmpty() -> {
                press.flickDirection = if (distance < FLICK_DISTANCE) null else getFlickDirection(press.start, point)
                press.showsFlickGuide = press.showsFlickGuide || press.flickDirection != null
            }

            else -> slide(press, point)
        }
        press.point = point
    }

    private fun getFlickDirection(start: Point, end: Point): FlickDirection =
        FlickDirection.entries.maxBy { it.columnOffset * (end.x - start.x) + it.rowOffset * (end.y - start.y) }

    private fun scroll(press: Press, area: ScrollArea, point: Point) {
        val distance = if (area.isHorizontal) press.point.x - point.x else press.point.y - point.y
        press.timer?.cancel()
        press.mode = PressMode.SCROLL
        press.scrollVelocity = distance / maxOf(8, eventLoop.timeMs - press.timeMs)
        press.timeMs = eventLoop.timeMs
        session.scroller.scroll(area, distance)
    }

    private fun dragCursor(press: Press, point: Point) {
        if (press.mode == PressMode.TAP) {
            val distance = point.x - press.start.x
            if (abs(distance) < CURSOR_START_DISTANCE) return
            press.mode = PressMode.CURSOR
            press.cursorAnchorX += sign(distance) * (CURSOR_START_DISTANCE - CURSOR_STEP_DISTANCE)
        }
        while (abs(point.x - press.cursorAnchorX) >= CURSOR_STEP_DISTANCE) {
            val direction = sign(point.x - press.cursorAnchorX)
            press.cursorAnchorX += direction * CURSOR_STEP_DISTANCE
            session.editor.send(InputEvent.MoveCursor(direction.toInt()))
        }
    }

    /**
     * A finger that leaves a character key takes the character key under it; one that leaves anything else abandons it.
     */
    private fun slide(press: Press, point: Point) {
        val control = press.control ?: return
        if (point in control.frame.inset(-TOUCH_SLOP, -TOUCH_SLOP)) return
        if (control.key == null || control.key.function != null) {
            press.timer?.cancel()
            press.control = null
            return
        }
        press.control =
            keyboard.scene.findControl(point)?.takeIf { it.key != null && it.key.function == null } ?: return
        scheduleLongPress(press)
    }

    private fun finish(press: Press) {
        val mode = press.mode
        press.mode = PressMode.FINISHED
        press.timer?.cancel()
        val isMoving = eventLoop.timeMs - press.timeMs <= MAX_FLING_PAUSE_MS
        if (mode == PressMode.SCROLL && press.scrollArea != null && isMoving) {
            session.scroller.fling(press.scrollArea, press.scrollVelocity)
        }
        val control = press.control?.takeIf { mode == PressMode.TAP } ?: return
        // A button is looked up again because what it does may have changed while the finger was down.
        val key = control.key ?: return session.tapButton(keyboard.scene.findControl(control.id))
        val choice =
            press.alternates?.let { it.choices[it.selectedIndex] }
                ?: press.flickDirection?.let { key.flicks[it.ordinal] }
        if (choice != null) return session.keyHandler.typeChoice(key, choice)
        val point = if (press.start in control.frame) press.start else press.point
        val offsetX = (point.x - control.keyFrame.centerX) / control.keyFrame.width
        session.keyHandler.pressKey(key, KeyPoint(offsetX, (point.y - control.frame.centerY) / control.frame.height))
    }
}
