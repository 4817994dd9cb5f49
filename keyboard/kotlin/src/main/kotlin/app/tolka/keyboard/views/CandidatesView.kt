package app.tolka.keyboard.views

import app.tolka.keyboard.Panel
import app.tolka.keyboard.input.Candidate
import app.tolka.keyboard.render.Box
import app.tolka.keyboard.render.Control
import app.tolka.keyboard.render.Rect
import app.tolka.keyboard.render.ScrollArea
import app.tolka.keyboard.render.TextStyle
import app.tolka.keyboard.render.estimateTextWidth
import app.tolka.keyboard.render.truncateStart

private const val MAX_SUGGESTION_COUNT = 3
private const val MIN_SUGGESTION_COUNT = 2
private const val SUGGESTION_SIZE = 15.5
private const val MIN_SUGGESTION_SIZE = 11.0
private const val SUGGESTION_PADDING = 8.0
private const val CANDIDATE_SIZE = 18.0
private const val CANDIDATE_PADDING = 22.0

private val Painter.candidates: List<Candidate> get() = session.editor.composition.candidates

/** Draws the best word suggestions that fit [frame], sharing the spare width equally. */
internal fun Painter.drawSuggestions(frame: Rect) {
    var widths = candidates.take(MAX_SUGGESTION_COUNT).map { estimateTextWidth(it.text, SUGGESTION_SIZE) }
    if (widths.isEmpty()) return
    val fitsAll = widths.sum() + widths.size * SUGGESTION_PADDING <= frame.width
    if (!fitsAll && !candidates[widths.lastIndex].isHighlighted) widths = widths.take(MIN_SUGGESTION_COUNT)
    val scale = minOf(1.0, (frame.width - widths.size * SUGGESTION_PADDING) / widths.sum())
    val padding = (frame.width - widths.sum() * scale) / widths.size
    val size = maxOf(MIN_SUGGESTION_SIZE, SUGGESTION_SIZE * scale)
    frame.sliceColumns(widths.map { it * scale + padding }).forEachIndexed { index, cell ->
        if (index > 0) drawDivider(cell)
        drawCandidate(index, cell, TextStyle(size, palette.text, isBold = candidates[index].isHighlighted))
    }
}

/** Draws the scrolling conversion candidates that fill the toolbar, and the button that expands them. */
internal fun Painter.drawCandidateBar(frame: Rect) {
    val isExpanded = session.panel == Panel.CANDIDATES
    val button = frame.takeRight(TOUCH_TARGET)
    val bar = frame.trim(left = GUTTER, right = TOUCH_TARGET)
    if (isExpanded) {
        val style = TextStyle(16.0, palette.textSecondary, isCentered = false)
        drawStaticText("composition", session.editor.composition.text, bar.trim(left = 8.0), style)
    } else {
        val cells = bar.copy(x = 0.0, y = 0.0).sliceColumns(getCandidateWidths(bar.width))
        val area = ScrollArea("candidateBar", bar, cells.lastOrNull()?.right ?: 0.0, isHorizontal = true)
        val highlightedCell = cells.getOrNull(candidates.indexOfFirst { it.isHighlighted })
        session.scroller.setInitialOffset(area, (highlightedCell?.right ?: 0.0) - bar.width)
        drawConversionCandidates(area, cells)
    }
    drawDivider(button)
    val label = settings.getString(if (isExpanded) "hideCandidates" else "showCandidates")
    val control = Control("expandCandidates", label, button) { session.togglePanel(Panel.CANDIDATES) }
    drawIconButton(if (isExpanded) "chevronUp" else "chevronDown", control)
}

internal fun Painter.drawCandidateGrid(frame: Rect) {
    val grid = frame.trim(left = GUTTER, right = GUTTER, bottom = 4.0)
    var cell = Rect(0.0, 0.0, 0.0, TOUCH_TARGET)
    val cells = getCandidateWidths(grid.width).map { width ->
        val fitsRow = cell.right + width <= grid.width
        cell = if (fitsRow) cell.copy(x = cell.right, width = width) else Rect(0.0, cell.bottom, width, TOUCH_TARGET)
        cell
    }
    scene.draw(Box(grid, palette.key, CARD_RADIUS))
    drawConversionCandidates(ScrollArea("candidateGrid", grid, cell.bottom), cells)
}

private fun Painter.getCandidateWidths(maxWidth: Double): List<Double> =
    candidates.map { (estimateTextWidth(it.text, CANDIDATE_SIZE) + CANDIDATE_PADDING).coerceIn(TOUCH_TARGET, maxWidth) }

/** [cells] are relative to the content of [area]. A candidate that is wider than its cell shows its end. */
private fun Painter.drawConversionCandidates(area: ScrollArea, cells: List<Rect>) = drawScrollArea(area) { content ->
    for ((index, candidate) in candidates.withIndex()) {
        val cell = cells[index].translate(content.x, content.y)
        if (cell.intersect(area.frame) == null) continue
        if (candidate.isHighlighted) scene.draw(Box(cell.inset(1.0, 5.0), palette.primaryContainer, KEY_RADIUS))
        val color = if (candidate.isHighlighted) palette.primary else palette.text
        drawCandidate(index, cell, TextStyle(CANDIDATE_SIZE, color, isBold = candidate.isHighlighted))
    }
}

private fun Painter.drawCandidate(index: Int, cell: Rect, style: TextStyle) {
    val (text, isHighlighted) = candidates[index]
    val id = "candidate:$text"
    if (scene.isPressed(id)) scene.draw(Box(cell.inset(1.0, 5.0), palette.pressedKey, KEY_RADIUS))
    drawText(truncateStart(text, style.size, cell.width, 1), cell, style)
    scene.add(Control(id, text, cell, isSelected = isHighlighted) { session.selectCandidate(index) })
}

private fun Painter.drawDivider(cell: Rect) = scene.draw(Box(cell.takeLeft(1.0).inset(0.0, 12.0), palette.outline, 0.0))
