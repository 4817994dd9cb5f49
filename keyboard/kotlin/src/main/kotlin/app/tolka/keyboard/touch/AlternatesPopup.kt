package app.tolka.keyboard.touch

import app.tolka.keyboard.render.Point
import app.tolka.keyboard.render.Rect
import app.tolka.keyboard.render.estimateTextWidth

private const val MAX_COLUMN_COUNT = 8
private const val MIN_CELL_WIDTH = 36.0
private const val CELL_HEIGHT = 44.0
internal const val POPUP_PADDING = 4.0

/**
 * The long-press choices of a key. The first is above the key, and the others extend towards the middle of the
 * keyboard.
 */
internal class AlternatesPopup(val choices: List<String>, keyFrame: Rect, bounds: Rect) {
    private val rowCount = (choices.size + MAX_COLUMN_COUNT - 1) / MAX_COLUMN_COUNT
    private val columnCount = (choices.size + rowCount - 1) / rowCount
    private val cellWidth = maxOf(MIN_CELL_WIDTH, choices.maxOf { estimateTextWidth(it, 18.0) } + 10)
    private val extendsLeft = keyFrame.centerX > bounds.centerX

    val frame: Rect =
        run {
            val width = columnCount * cellWidth
            val height = rowCount * CELL_HEIGHT
            val x = if (extendsLeft) keyFrame.centerX + cellWidth / 2 - width else keyFrame.centerX - cellWidth / 2
            val margin = POPUP_PADDING + 2
            Rect(
                maxOf(margin, minOf(x, bounds.right - margin - width)),
                maxOf(
                    POPUP_PADDING,
                    keyFrame.y - height - 2 * POPUP_PADDING,
                ),
                width,
                height,
            )
        }

    var selectedIndex = 0
        private set

    fun getCell(index: Int): Rect {
        val column = index % columnCount
        val x = if (extendsLeft) frame.right - (column + 1) * cellWidth else frame.x + column * cellWidth
        return Rect(x, frame.bottom - (index / columnCount + 1) * CELL_HEIGHT, cellWidth, CELL_HEIGHT)
    }

    fun select(point: Point) {
        val distance = if (extendsLeft) frame.right - point.x else point.x - frame.x
        val column = (distance / cellWidth).toInt().coerceIn(0, columnCount - 1)
        val row = ((frame.bottom - point.y) / CELL_HEIGHT).toInt().coerceIn(0, rowCount - 1)
        selectedIndex = minOf(row * columnCount + column, choices.lastIndex)
    }
}
