package app.tolka.keyboard.views

import app.tolka.keyboard.Panel
import app.tolka.keyboard.render.Box
import app.tolka.keyboard.render.Control
import app.tolka.keyboard.render.LINE_HEIGHT_RATIO
import app.tolka.keyboard.render.Label
import app.tolka.keyboard.render.Rect
import app.tolka.keyboard.render.ScrollArea
import app.tolka.keyboard.render.TextStyle
import app.tolka.keyboard.render.estimateLineCount
import app.tolka.keyboard.render.estimateTextWidth
import app.tolka.keyboard.translation.AssistResult
import app.tolka.keyboard.translation.WRITE_STYLES
import app.tolka.shared.Limits

private const val HEADER_HEIGHT = 22.0
private const val NOTICE_HEIGHT = 60.0
private const val CARD_PADDING = 6.0
private const val CARD_GAP = 4.0
private const val RESULT_SIZE = 15.0
private const val MEANING_SIZE = 12.0
private const val REPLY_COUNT = 3

/** Draws reply suggestions, a rewrite or the translation of a copied message. */
internal fun Painter.drawAssistPanel(frame: Rect) {
    val assist = session.assist
    val content = frame.trim(left = GUTTER, top = drawAssistHeader(frame), right = GUTTER, bottom = TOUCH_TARGET)
    val notice = assist.notice
    if (notice != null) {
        drawNotice(notice, content.takeTop(NOTICE_HEIGHT), assist::retry)
    } else if (assist.isLoading) {
        drawSkeleton(content)
    } else if (assist.results.isEmpty()) {
        val style = TextStyle(14.0, palette.textSecondary, maxLineCount = 3)
        drawStaticText("hint", settings.getString("chooseWriteTool"), content.inset(24.0, 0.0), style)
    } else {
        drawResults(content)
    }
    drawAssistFooter(drawPanelFooter(frame))
}

/** Draws the styles or the copied text at the top of [frame], and returns their height. */
private fun Painter.drawAssistHeader(frame: Rect): Double {
    val assist = session.assist
    if (session.panel == Panel.WRITE_TOOLS) {
        val pills = WRITE_STYLES.map { style ->
            Pill(style, settings.getString(style), isSelected = style == assist.style) { assist.rewriteDraft(style) }
        }
        drawPillRow("styles", pills, frame.takeTop(TOUCH_TARGET))
        return TOUCH_TARGET
    }
    val text = settings.getString("copied", assist.copiedText?.replace('\n', ' ') ?: return CARD_GAP)
    drawHint("clipboard", text, frame.takeTop(HEADER_HEIGHT - CARD_GAP).inset(GUTTER, 0.0))
    return HEADER_HEIGHT
}

private fun Painter.drawAssistFooter(frame: Rect) {
    val state = settings.state ?: return
    val timeMs = session.eventLoop.timeMs
    if (session.panel == Panel.COPIED_TEXT) {
        val result = session.assist.results.firstOrNull() ?: return
        drawTrailingPill(Pill("copy", settings.getString("copy"), "copy") { session.assist.copy(result) }, frame)
    } else if (!state.isPro(timeMs)) {
        val usedCount = state.getWriteToolsUsed(timeMs)
        val text = settings.getString("writeToolUsage", "$usedCount", "${Limits.FREE_WRITE_TOOLS_PER_DAY}")
        val style = TextStyle(12.0, palette.textSecondary)
        drawStaticText("usage", text, frame.takeRight(estimateTextWidth(text, style.size) + 8), style)
    }
}

private fun Painter.drawSkeleton(frame: Rect) {
    val cardCount = if (session.panel == Panel.REPLIES) REPLY_COUNT else 1
    val rowHeight = minOf(NOTICE_HEIGHT, frame.height / cardCount)
    for (index in 0 until cardCount) {
        val card = frame.copy(y = frame.y + index * rowHeight, height = rowHeight - CARD_GAP)
        scene.draw(Box(card, palette.key, CARD_RADIUS, palette.border))
        scene.draw(Box(Rect(card.x + 12, card.centerY - 11, card.width * 0.62, 10.0), palette.functionKey, 5.0))
        scene.draw(Box(Rect(card.x + 12, card.centerY + 4, card.width * 0.4, 7.0), palette.functionKey, 3.5))
    }
    scene.add(Control("loading", settings.getString("loading"), frame))
}

private fun Painter.drawResults(frame: Rect) {
    val results = session.assist.results
    val minHeight = (frame.height / results.size).coerceIn(TOUCH_TARGET + CARD_GAP, NOTICE_HEIGHT)
    val heights = results.map { result ->
        val textHeight = createResultLabels(result, frame.width).last().frame.bottom
        maxOf(minHeight, textHeight + 2 * CARD_PADDING + CARD_GAP)
    }
    drawScrollArea(ScrollArea("results", frame, heights.sum())) { content ->
        results.forEachIndexed { index, result ->
            val card = content.copy(y = content.y + heights.take(index).sum(), height = heights[index] - CARD_GAP)
            drawResult(result, "result:$index", card)
        }
    }
}

private fun Painter.drawResult(result: AssistResult, id: String, card: Rect) {
    scene.draw(Box(card, getBackground(id), CARD_RADIUS, palette.border))
    val labels = createResultLabels(result, card.width)
    val top = card.centerY - labels.last().frame.bottom / 2
    labels.forEach { drawText(it.text, it.frame.translate(card.x + 12, top), it.style) }
    if (session.panel == Panel.COPIED_TEXT) return scene.add(Control(id, result.text, card))
    scene.drawIcon("insert", card.takeRight(TOUCH_TARGET).centerSquare(18.0), palette.primary)
    val labelKey = if (session.panel == Panel.REPLIES) "insert" else "replaceWith"
    val label = settings.getString(labelKey, labels.joinToString(" – ") { it.text })
    scene.add(Control(id, label, card) { session.assist.apply(result) })
}

/** Returns the text and its meaning, stacked from the origin. */
private fun Painter.createResultLabels(result: AssistResult, cardWidth: Double): List<Label> {
    val canApply = session.panel != Panel.COPIED_TEXT
    val width = cardWidth - 12 - if (canApply) TOUCH_TARGET else 12.0
    fun createLabel(text: String, y: Double, size: Double, color: Int): Label {
        val lineCount = estimateLineCount(text, size, width)
        val style = TextStyle(size, color, isBold = color == palette.text, isCentered = false, maxLineCount = lineCount)
        return Label(text, Rect(0.0, y, width, lineCount * size * LINE_HEIGHT_RATIO), style)
    }
    val textLabel = createLabel(result.text, 0.0, if (canApply) RESULT_SIZE else 18.0, palette.text)
    val meaning = result.meaning ?: return listOf(textLabel)
    return listOf(textLabel, createLabel(meaning, textLabel.frame.bottom, MEANING_SIZE, palette.textSecondary))
}
