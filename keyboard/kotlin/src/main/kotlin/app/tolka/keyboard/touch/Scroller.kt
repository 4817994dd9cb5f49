package app.tolka.keyboard.touch

import app.tolka.keyboard.EventLoop
import app.tolka.keyboard.Timer
import app.tolka.keyboard.render.ScrollArea
import kotlin.math.abs

private const val FRAME_INTERVAL_MS = 16L
private const val VELOCITY_RETAINED_PER_FRAME = 0.95
private const val MIN_VELOCITY = 0.05

/** The offsets of the scroll areas. Velocities are in points per millisecond. */
internal class Scroller(private val eventLoop: EventLoop) {
    private val offsets = mutableMapOf<String, Double>()
    private var flingTimer: Timer? = null

    fun getOffset(area: ScrollArea): Double = (offsets[area.id] ?: 0.0).coerceIn(0.0, area.maxOffset)

    /** Applies only until [area] is scrolled or the offsets are reset. */
    fun setInitialOffset(area: ScrollArea, offset: Double) {
        offsets.getOrPut(area.id) { offset }
    }

    fun scroll(area: ScrollArea, distance: Double) {
        offsets[area.id] = getOffset(area) + distance
    }

    fun fling(area: ScrollArea, velocity: Double) {
        val offset = getOffset(area)
        val canScroll = if (velocity < 0) offset > 0 else offset < area.maxOffset
        flingTimer = null
        if (abs(velocity) < MIN_VELOCITY || !canScroll) return
        flingTimer = eventLoop.schedule(FRAME_INTERVAL_MS) {
            scroll(area, velocity * FRAME_INTERVAL_MS)
            fling(area, velocity * VELOCITY_RETAINED_PER_FRAME)
        }
    }

    /** Returns whether a fling was running. */
    fun stopFling(): Boolean {
        val timer = flingTimer ?: return false
        timer.cancel()
        flingTimer = null
        return true
    }

    fun reset() {
        stopFling()
        offsets.clear()
    }
}
