package app.tolka.keyboard.views

import app.tolka.keyboard.render.Box
import app.tolka.keyboard.render.Control
import app.tolka.keyboard.render.LINE_HEIGHT_RATIO
import app.tolka.keyboard.render.Rect
import app.tolka.keyboard.render.ScrollArea
import app.tolka.keyboard.render.TextStyle
import app.tolka.keyboard.render.estimateLineCount
import app.tolka.keyboard.translation.Preview
import app.tolka.keyboard.translation.getNotice
import app.tolka.shared.ApiResult

private const val CARD_PADDING = 12.0
private const val PARAGRAPH_GAP = 6.0

private class Paragraph(val id: String, val text: String, val style: TextStyle) {
    val height = style.maxLineCount * style.size * LINE_HEIGHT_RATIO + PARAGRAPH_GAP
}

/** Draws the whole of a preview that the strip truncates, with its back-translation. */
internal fun Painter.drawPreviewPanel(frame: Rect) {
    val preview = session.preview.currentPreview ?: return
    val card = frame.trim(left = GUTTER, right = GUTTER, bottom = TOUCH_TARGET)
    val textFrame = card.inset(CARD_PADDING, PARAGRAPH_GAP)
    val paragraphs = createParagraphs(preview, textFrame.width)
    scene.draw(Box(card, palette.primaryContainer, CARD_RADIUS))
    drawScrollArea(ScrollArea("preview", textFrame, paragraphs.sumOf { it.height })) { content ->
        var y = content.y
        for (paragraph in paragraphs) {
            drawStaticText(
                paragraph.id,
                paragraph.text,
                content.copy(y = y, height = paragraph.height),
                paragraph.style,
            )
            y += paragraph.height
        }
    }
    val footer = drawTrailingPill(createReplacePill(isLabelVisible = true), drawPanelFooter(frame))
    drawBackTranslationToggle(footer.takeRight(TOUCH_TARGET))
}

internal fun Painter.createReplacePill(isLabelVisible: Boolean): Pill {
    val label = settings.getString("replace")
    val text = if (isLabelVisible) label else ""
    return Pill("replace", text, "insert", label, color = palette.primary, onTap = session.preview::replace)
}

internal fun Painter.drawBackTranslationToggle(frame: Rect) {
    val toggle = Control(
        id = "backTranslate",
        label = settings.getString("backTranslate"),
        frame = frame,
        isSelected = settings.prefs.isBackTranslationEnabled,
        onTap = session.preview::toggleBackTranslation,
    )
    drawIconButton("backTranslate", toggle)
}

internal fun Painter.getLanguagePairLabel(): String {
    val sourceLang = session.preview.preview?.response?.detectedLang ?: session.preview.sourceLang
    return "${settings.getLanguageName(sourceLang)} → ${settings.getLanguageName(settings.targetLang)}"
}

/** Returns the back-translation of [preview], or the reason that there is none. */
internal fun Painter.getBackTranslationText(preview: Preview?): String = when (val result = preview?.backTranslation) {
    is ApiResult.Success -> result.value.resultText
    is ApiResult.Failure -> settings.getString(getNotice(result.error).id)
    null -> settings.getString(if (session.preview.query == null) "backTranslationHint" else "translating")
}

private fun Painter.createParagraphs(preview: Preview, width: Double): List<Paragraph> {
    fun createParagraph(id: String, text: String, size: Double, color: Int): Paragraph {
        val lineCount = estimateLineCount(text, size, width)
        val style = TextStyle(size, color, isBold = color == palette.text, isCentered = false, maxLineCount = lineCount)
        return Paragraph(id, text, style)
    }
    val translation = listOf(
        createParagraph("languages", getLanguagePairLabel(), 11.5, palette.primary),
        createParagraph("translation", preview.response.resultText, 17.0, palette.text),
    )
    if (!settings.prefs.isBackTranslationEnabled) return translation
    return translation +
        createParagraph("backTranslation", getBackTranslationText(preview), 14.0, palette.textSecondary)
}
