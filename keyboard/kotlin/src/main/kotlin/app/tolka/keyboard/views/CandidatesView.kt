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

/** Draws the best word suggestions that fit [frame], sharing the spare width equally. */
internal fun Painter.drawSuggestions(frame: Rect) {
    fun getTextWidth(candidates: List<Candidate>) = candidates.sumOf { estimateTextWidth(it.text, SUGGESTION_SIZE) }

    var candidates = session.editor.composition.candidates.take(MAX_SUGGESTION_COUNT)
    val fitsAll = getTextWidth(candidates) + candidates.size * SUGGESTION_PADDING <= frame.width
    if (!fitsAll && candidates.lastOrNull()?.isHighlighted == false) candidates = candidates.take(MIN_SUGGESTION_COUNT)
    if (candidates.isEmpty()) return
    val scale = minOf(1.0, (frame.width - candidates.size * SUGGESTION_PADDING) / getTextWidth(candidates))
    val padding = (frame.width - getTextWidth(candidates) * scale) / candidates.size
    var x = frame.x
    candidates.forEachIndexed { index, candidate ->
        val cell = frame.copy(x = x, width = estimateTextWidth(candidate.text, SUGGESTION_SIZE) * scale + padding)
        if (index > 0) drawDivider(cell)
        drawCandidate(
            index,
            cell,
            TextStyle(
                maxOf(MIN_SUGGESTION_SIZE, SUGGESTION_SIZE * scale),
                palette.text,
                isBold = candidate.isHighlighted,
            ),
        )
        x = cell.right
    }
}

/** Draws the scrolling conversion candidates that fill the toolbar, and the button that expands them. */
internal fun Painter.drawCandidateBar(frame: Rect) {
    val isExpanded = session.panel == Panel.CANDIDATES
    val button = frame.takeRight(TOUCH_TARGET)
    val bar = frame.trim(left = GUTTER, right = TOUCH_TARGET)
    if (isExpanded) {
        drawStaticText(
            "composition",
            session.editor.composition.text,
            bar.trim(left = 8.0),
            TextStyle(16.0, palette.textSecondary, isCentered = false),
        )
    } else {
        var x = 0.0
        val cells = getCandidateWidths(bar.width).map { width -> Rect(x, 0.0, width, bar.height).also { x += width } }
        val area = ScrollArea("candidateBar", bar, x, isHorizontal = true)
        val highlightedCell = cells.getOrNull(session.editor.composition.candidates.indexOfFirst { it.isHighlighted })
        session.scroller.setInitialOffset(area, (highlightedCell?.right ?: 0.0) - bar.width)
        drawConversionCandidates(area, cells)
    }
    drawDivider(button)
    val label = settings.getString(if (isExpanded) "hideCandidates" else "showCandidates")
    drawIconButton(
        if (isExpanded) "chevronUp" else "chevronDown",
        Control("expandCandidates", label, button) {
            session.togglePanel(Panel.CANDIDATES)
        },
    )
}

internal fun Painter.drawCandidateGrid(frame: Rect) {
    val grid = frame.inset(GUTTER, 0.0)
    var previous = Rect(0.0, 0.0, 0.0, TOUCH_TARGET)
    val cells = getCandidateWidths(grid.width).map { width ->
        val fitsRow = previous.right + width <= grid.width
        Rect(
            if (fitsRow) previous.right else 0.0,
            if (fitsRow) previous.y else previous.bottom,
            width,
            TOUCH_TARGET,
        ).also {
            previous =
                it
        }
    }
    scene.draw(Box(grid.trim(bottom = 4.0), palette.key, CARD_RADIUS))
    drawConversionCandidates(ScrollArea("candidateGrid", grid.trim(bottom = 4.0), previous.bottom), cells)
}

private fun Painter.getCandidateWidths(maxWidth: Double): List<Double> = session.editor.composition.candidates.map {
    (estimateTextWidth(it.text, CANDIDATE_SIZE) + CANDIDATE_PADDING).coerceIn(TOUCH_TARGET, maxWidth)
}

/** [cells] are relative to the content of [area]. A candidate that is wider than its cell shows its end. */
private fun Painter.drawConversionCandidates(area: ScrollArea, cells: List<Rect>) = drawScrollArea(area) { content ->
    session.editor.composition.candidates.forEachIndexed { index, candidate ->
        val cell = cells[index].copy(x = content.x + cells[index].x, y = content.y + cells[index].y)
        if (cell.intersect(area.frame) == null) return@forEachIndexed
        if (candidate.isHighlighted) scene.draw(Box(cell.inset(1.0, 5.0), palette.primaryContainer, KEY_RADIUS))
        drawCandidate(
            index,
            cell,
            TextStyle(
                CANDIDATE_SIZE,
                if (candidate.isHighlighted) palette.primary else palette.text,
                candidate.isHighlighted,
            ),
        )
    }
}

private fun Painter.drawCandidate(index: Int, cell: Rect, style: TextStyle) {
    val candidate = session.editor.composition.candidates[index]
    val id = "candidate:${candidate.text}"
    if (scene.isPressed(id)) scene.draw(Box(cell.inset(1.0, 5.0), palette.pressedKey, KEY_RADIUS))
    drawText(truncateStart(candidate.text, style.size, cell.width, 1), cell, style)
    scene.add(
        Control(id, candidate.text, cell, isSelected = candidate.isHighlighted) {
            session.selectCandidate(index)
        },
    )
}

private fun Painter.drawDivider(cell: Rect) = scene.draw(Box(cell.takeLeft(1.0).inset(0.0, 12.0), palette.outline, 0.0))
