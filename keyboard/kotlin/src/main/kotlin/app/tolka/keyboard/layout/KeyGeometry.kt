package app.tolka.keyboard.layout

import app.tolka.keyboard.input.KeyPoint
import app.tolka.keyboard.render.Rect

/** [cell] is the key's share of its row; [hitFrame] adds the unused space beside it. */
internal class PositionedKey(val key: Key, val cell: Rect, val hitFrame: Rect)

private const val BOTTOM_ROW_COLUMN_COUNT = 10
private const val MAX_FUNCTION_KEY_COLUMNS = 1.38
private val BOTTOM_ROW_COLUMNS =
    mapOf(
        KeyFunction.SYMBOLS to 1.38,
        KeyFunction.LETTERS to 1.38,
        KeyFunction.ENTER to 1.7,
        KeyFunction.GLOBE to 1.1,
        KeyFunction.EMOJI to 1.1,
        KeyFunction.LATIN to 1.2,
    )

/** Lays out [rows] in [area] so that the hit frames cover it without gaps. */
internal fun layOutKeys(rows: List<List<Key>>, area: Rect, isGrid: Boolean): List<PositionedKey> {
    val columnWidth = area.width / rows.maxOf { it.size }
    val rowHeight = area.height / rows.size
    return rows.flatMapIndexed { rowIndex, row ->
        val rowFrame = Rect(area.x, area.y + rowIndex * rowHeight, area.width, rowHeight)
        val isBottomRow = !isGrid && rowIndex == rows.lastIndex
        val cells = if (isBottomRow) layOutBottomRow(row, rowFrame) else layOutRow(row, rowFrame, columnWidth)
        cells.mapIndexed { index, cell ->
            val left = if (index == 0) rowFrame.x else (cells[index - 1].right + cell.x) / 2
            val right = if (index == cells.lastIndex) rowFrame.right else (cell.right + cells[index + 1].x) / 2
            PositionedKey(row[index], cell, cell.copy(x = left, width = right - left))
        }
    }
}

/** Centres the keys, and widens function keys at the ends of the row into the remaining space. */
private fun layOutRow(row: List<Key>, frame: Rect, columnWidth: Double): List<Rect> {
    val margin = (frame.width - row.size * columnWidth) / 2
    val functionKeyWidth = minOf(columnWidth + margin, columnWidth * MAX_FUNCTION_KEY_COLUMNS)
    return row.mapIndexed { index, key ->
        when {
            key.function != null && index == 0 -> frame.takeLeft(functionKeyWidth)
            key.function != null && index == row.lastIndex -> frame.takeRight(functionKeyWidth)
            else -> frame.copy(x = frame.x + margin + index * columnWidth, width = columnWidth)
        }
    }
}

/** Gives the space bar the width that the other keys leave. */
private fun layOutBottomRow(row: List<Key>, frame: Rect): List<Rect> {
    val columns = row.map { if (it.function == KeyFunction.SPACE) 0.0 else BOTTOM_ROW_COLUMNS[it.function] ?: 1.0 }
    val spaceColumns = BOTTOM_ROW_COLUMN_COUNT - columns.sum()
    val widths = columns.map { (if (it == 0.0) spaceColumns else it) * frame.width / BOTTOM_ROW_COLUMN_COUNT }
    return frame.sliceColumns(widths)
}

/** Returns the centre of each character key of the letter page of [layout], in key widths and row heights. */
internal fun getKeyCenters(layout: Layout, pages: SharedPages): Map<String, KeyPoint> {
    val keyPage = KeyPage(layout)
    val rows = keyPage.buildRows(pages)
    val area = Rect(0.0, 0.0, rows.maxOf { it.size }.toDouble(), rows.size.toDouble())
    return layOutKeys(rows, area, keyPage.isGrid)
        .filter { it.key.function == null && it.cell.y < layout.rows.size }
        .associate { it.key.text to KeyPoint(it.cell.centerX, it.cell.centerY) }
}
