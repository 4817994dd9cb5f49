package app.tolka.keyboard.touch

import app.tolka.keyboard.Timer
import app.tolka.keyboard.layout.FlickDirection
import app.tolka.keyboard.layout.Key
import app.tolka.keyboard.layout.KeyFunction
import app.tolka.keyboard.render.Control
import app.tolka.keyboard.render.Point
import app.tolka.keyboard.render.ScrollArea

internal enum class PressMode {
    /** Acts when the finger lifts. */
    TAP,

    /** Has acted already, or was abandoned. */
    FINISHED,
    CURSOR,
    SCROLL,
}

/** One finger on the keyboard. */
internal class Press(var control: Control?, val scrollArea: ScrollArea?, val start: Point, var timeMs: Long) {
    var point = start
    var mode = PressMode.TAP
    var timer: Timer? = null
    var alternates: AlternatesPopup? = null
    var flickDirection: FlickDirection? = null
    var showsFlickGuide = false
    var cursorAnchorX = start.x
    var scrollVelocity = 0.0

    val key: Key? get() = control?.key
    val isHighlighted: Boolean get() = mode == PressMode.TAP || mode == PressMode.CURSOR ||
        key?.function == KeyFunction.BACKSPACE
    val hasFlickGuide: Boolean get() = showsFlickGuide && mode == PressMode.TAP
}
