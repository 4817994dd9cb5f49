package app.tolka.keyboard.render

/** What a shell paints: the background, then each layer's shapes in order. Colours are 0xAARRGGBB. */
class RenderModel(val width: Double, val height: Double, val backgroundColor: Int, val layers: List<Layer>)

/** [shapes] are clipped to [clip]. */
class Layer(val clip: Rect, val shapes: List<Shape>)

sealed interface Shape

/** A filled rounded rectangle, with a 1-point border when [borderColor] is set and a soft shadow when [isElevated]. */
data class Box(
    val frame: Rect,
    val color: Int,
    val radius: Double,
    val borderColor: Int? = null,
    val isElevated: Boolean = false,
) : Shape

/** Text centred vertically in [frame], wrapped to [TextStyle.maxLineCount] lines and then ellipsized. */
data class Label(val text: String, val frame: Rect, val style: TextStyle) : Shape

/** [isCentered] false aligns the text to the start of its own writing direction. */
data class TextStyle(
    val size: Double,
    val color: Int,
    val isBold: Boolean = false,
    val isCentered: Boolean = true,
    val maxLineCount: Int = 1,
)

/**
 * A line drawing in a box of [VIEW_BOX_SIZE] units, scaled to [frame] and stroked with round caps and joins.
 * A stroke is `x, y` followed by `x1, y1, x2, y2, x, y` for each cubic curve.
 */
data class Icon(val strokes: List<List<Double>>, val frame: Rect, val color: Int, val isFilled: Boolean = false) :
    Shape {
    companion object {
        const val VIEW_BOX_SIZE = 24.0
        const val STROKE_WIDTH = 2.0
    }
}

enum class NodeRole { KEY, BUTTON, TEXT }

/** [id] is stable while the element is shown. [actions] are the labels of its custom actions. */
data class AccessibilityNode(
    val id: String,
    val label: String,
    val frame: Rect,
    val role: NodeRole,
    val isSelected: Boolean,
    val actions: List<String>,
)
