package app.tolka.keyboard.render

data class Point(val x: Double, val y: Double)

data class Rect(val x: Double, val y: Double, val width: Double, val height: Double) {
    val right: Double get() = x + width
    val bottom: Double get() = y + height
    val centerX: Double get() = x + width / 2
    val centerY: Double get() = y + height / 2

    operator fun contains(point: Point): Boolean = point.x >= x && point.x < right && point.y >= y && point.y < bottom

    internal fun inset(horizontal: Double, vertical: Double) = Rect(
        x + horizontal,
        y + vertical,
        width - 2 * horizontal,
        height - 2 * vertical,
    )

    internal fun trim(left: Double = 0.0, top: Double = 0.0, right: Double = 0.0, bottom: Double = 0.0) =
        Rect(x + left, y + top, width - left - right, height - top - bottom)

    internal fun takeLeft(length: Double) = copy(width = length)

    internal fun takeRight(length: Double) = copy(x = right - length, width = length)

    internal fun takeTop(length: Double) = copy(height = length)

    internal fun takeBottom(length: Double) = copy(y = bottom - length, height = length)

    internal fun centerSquare(side: Double) = Rect(centerX - side / 2, centerY - side / 2, side, side)

    /** Returns null when the rectangles do not overlap. */
    internal fun intersect(other: Rect): Rect? {
        val left = maxOf(x, other.x)
        val top = maxOf(y, other.y)
        val overlap = Rect(left, top, minOf(right, other.right) - left, minOf(bottom, other.bottom) - top)
        return overlap.takeIf { it.width > 0 && it.height > 0 }
    }

    internal fun translate(offsetX: Double, offsetY: Double) = copy(x = x + offsetX, y = y + offsetY)

    /** Returns adjacent columns of [widths], starting at the left edge. */
    internal fun sliceColumns(widths: List<Double>): List<Rect> =
        widths.runningFold(takeLeft(0.0)) { previous, width -> copy(x = previous.right, width = width) }.drop(1)
}
