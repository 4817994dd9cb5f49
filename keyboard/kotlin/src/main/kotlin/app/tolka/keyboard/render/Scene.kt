package app.tolka.keyboard.render

import app.tolka.keyboard.layout.Key

/** A region whose content of [contentLength] scrolls along one axis. */
internal class ScrollArea(
    val id: String,
    val frame: Rect,
    val contentLength: Double,
    val isHorizontal: Boolean = false,
) {
    val visibleLength: Double get() = if (isHorizontal) frame.width else frame.height
    val maxOffset: Double get() = maxOf(0.0, contentLength - visibleLength)
}

/**
 * A key, a button (with [onTap]) or static text: what touches and screen readers reach.
 *
 * @property frame where the control can be hit.
 * @property keyFrame where [key] is drawn, which popups are placed against.
 */
internal data class Control(
    val id: String,
    val label: String,
    val frame: Rect,
    val key: Key? = null,
    val keyFrame: Rect = frame,
    val isSelected: Boolean = false,
    val scrollArea: ScrollArea? = null,
    val onTap: (() -> Unit)? = null,
)

/** Collects the shapes and controls of one frame. */
internal class Scene(
    val bounds: Rect,
    val palette: Palette,
    private val icons: Map<String, List<List<Double>>>,
    private val pressedIds: Set<String>,
) {
    private var shapes = mutableListOf<Shape>()
    private val layers = mutableListOf(Layer(bounds, shapes))
    private var currentScrollArea: ScrollArea? = null
    val controls = mutableListOf<Control>()
    val scrollAreas = mutableListOf<ScrollArea>()

    val renderModel: RenderModel get() = RenderModel(bounds.width, bounds.height, palette.background, layers)

    fun isPressed(id: String): Boolean = id in pressedIds

    fun draw(shape: Shape) {
        shapes += shape
    }

    fun drawIcon(name: String, frame: Rect, color: Int, isFilled: Boolean = false) =
        draw(Icon(icons.getValue(name), frame, color, isFilled))

    /** Inside a scroll area, only the visible part of [control] can be hit. */
    fun add(control: Control) {
        val area = currentScrollArea
        val visibleFrame = if (area == null) control.frame else control.frame.intersect(area.frame)
        if (visibleFrame != null) controls += control.copy(frame = visibleFrame, scrollArea = area)
    }

    /** Calls [drawContent] with the frame of the whole content at [offset], and clips what it draws to [area]. */
    fun drawScrollArea(area: ScrollArea, offset: Double, drawContent: (Rect) -> Unit) {
        val frame = area.frame
        scrollAreas += area
        startLayer(frame)
        currentScrollArea = area
        if (area.isHorizontal) {
            drawContent(frame.copy(x = frame.x - offset, width = area.contentLength))
        } else {
            drawContent(frame.copy(y = frame.y - offset, height = area.contentLength))
        }
        currentScrollArea = null
        startLayer(bounds)
    }

    fun findControl(id: String): Control? = controls.find { it.id == id }

    fun findControl(point: Point): Control? =
        controls.findLast { point in it.frame && (it.key != null || it.onTap != null) }

    private fun startLayer(clip: Rect) {
        shapes = mutableListOf()
        layers += Layer(clip, shapes)
    }
}
