package app.tolka.keyboard.views

import app.tolka.keyboard.Display
import app.tolka.keyboard.Panel
import app.tolka.keyboard.Session
import app.tolka.keyboard.render.Box
import app.tolka.keyboard.render.Control
import app.tolka.keyboard.render.LINE_HEIGHT_RATIO
import app.tolka.keyboard.render.Rect
import app.tolka.keyboard.render.TextStyle
import app.tolka.keyboard.render.estimateLineCount
import app.tolka.keyboard.render.estimateTextWidth
import app.tolka.keyboard.render.truncateStart
import app.tolka.keyboard.translation.Notice
import app.tolka.shared.ApiResult

private const val PORTRAIT_HEIGHT = 66.0
private const val LANDSCAPE_HEIGHT = 52.0
private const val BACK_TRANSLATION_HEIGHT = 38.0
private const val CAPTION_HEIGHT = 15.0
private const val TEXT_INSET = 12.0
private const val LONG_TEXT_SIZE = 14.0

private val Painter.maxStripLineCount: Int get() = if (display.isLandscape) 1 else 2

/** Depends on the prefs and the field only, so that the app's layout does not move while the user types. */
internal fun getStripHeight(session: Session, display: Display): Double {
    val prefs = session.settings.prefs
    if (!prefs.translateOn || !session.editor.traits.canSend) return 0.0
    val height = if (display.isLandscape) LANDSCAPE_HEIGHT else PORTRAIT_HEIGHT
    return if (prefs.isBackTranslationEnabled) height + BACK_TRANSLATION_HEIGHT else height
}

internal fun Painter.hasUndoInStrip(): Boolean =
    settings.prefs.translateOn && session.replacer.undoableText != null && session.preview.query == null

internal fun Painter.createUndoPill() =
    Pill("undo", settings.getString("undo"), "undo", color = palette.primary, onTap = session.replacer::undo)

internal fun Painter.drawStrip(frame: Rect) {
    val card = frame.trim(left = GUTTER, top = GUTTER, right = GUTTER)
    val notice = session.preview.notice
    if (notice != null && !hasUndoInStrip()) return drawNotice(notice, card, session.preview::retry)

    val hasBackTranslation = settings.prefs.isBackTranslationEnabled
    val bottomInset = if (hasBackTranslation) BACK_TRANSLATION_HEIGHT else 0.0
    val row = card.trim(left = TEXT_INSET, right = 5.0, bottom = bottomInset)
    scene.draw(Box(card, getBackground("preview", palette.primaryContainer), CARD_RADIUS))
    if (hasUndoInStrip()) {
        val textFrame = drawTrailingPill(createUndoPill(), row)
        drawStripText(session.replacer.undoableText.orEmpty(), settings.getString("replaced"), textFrame, palette.text)
    } else {
        drawPreview(row)
    }
    if (hasBackTranslation) drawBackTranslation(card.takeBottom(BACK_TRANSLATION_HEIGHT).inset(TEXT_INSET, 0.0))
}

internal fun Painter.drawNotice(notice: Notice, card: Rect, onRetry: () -> Unit) {
    scene.draw(Box(card, palette.warningSurface, CARD_RADIUS, palette.warningBorder))
    scene.drawIcon(notice.icon, card.takeLeft(TOUCH_TARGET).centerSquare(20.0), palette.warning)
    var frame = card.trim(left = TOUCH_TARGET, right = 5.0)
    if (notice.canRetry) {
        val pill = Pill("retry", settings.getString("retry"), color = palette.warning, onTap = onRetry)
        frame = drawTrailingPill(pill, frame)
    }
    val message = settings.getString(notice.id)
    val style = TextStyle(14.0, palette.warning, isBold = true, isCentered = false)
    val hasSubtitle = session.panel == Panel.KEYS && estimateTextWidth(message, style.size) <= frame.width
    if (!hasSubtitle) return drawStaticText("notice", message, frame, style.copy(maxLineCount = 2))
    val lines = frame.inset(0.0, frame.height / 2 - 18)
    drawStaticText("notice", message, lines.takeTop(20.0), style)
    drawText(settings.getString("keepTyping"), lines.takeBottom(16.0), style.copy(size = 12.0, isBold = false))
}

private fun Painter.drawPreview(row: Rect) {
    val controller = session.preview
    val isCurrent = controller.currentPreview != null
    val response = controller.preview?.response
    val caption = getLanguagePairLabel()
    val placeholder = settings.getString(if (controller.query == null) "typeToTranslate" else "translating")
    val text = response?.resultText ?: placeholder
    val label = if (isCurrent) settings.getString("replaceWith", text) else "$caption. $text"
    val onTap = if (isCurrent) controller::replace else null
    scene.add(Control("preview", label, row.trim(left = -TEXT_INSET), onTap = onTap))

    var rest = if (response == null) row else row.trim(right = TOUCH_TARGET)
    if (isCurrent) {
        val isLabelVisible = estimateTextWidth(text, 18.0) < row.width - 160 && row.width > 320
        rest = drawTrailingPill(createReplacePill(isLabelVisible), row)
    }
    val textFrame = rest.trim(right = TOUCH_TARGET)
    val button = rest.takeRight(TOUCH_TARGET)
    if (isCurrent && estimateLineCount(text, LONG_TEXT_SIZE, textFrame.width) > maxStripLineCount) {
        val control = Control("expandPreview", settings.getString("expandPreview"), button) {
            session.showPanel(Panel.PREVIEW)
        }
        drawIconButton("chevronDown", control, palette.primary)
    } else {
        drawBackTranslationToggle(button)
    }
    drawStripText(text, caption, textFrame, if (isCurrent) palette.text else palette.textSecondary)
}

/** A long text takes two smaller lines, and shows its end, where the user is typing. */
private fun Painter.drawStripText(text: String, caption: String, frame: Rect, color: Int) {
    val isShort = estimateTextWidth(text, 18.0) <= frame.width && '\n' !in text
    val lineCount = if (isShort) 1 else maxStripLineCount
    val size = if (isShort) 18.0 else LONG_TEXT_SIZE
    val content = frame.inset(0.0, (frame.height - CAPTION_HEIGHT - lineCount * size * LINE_HEIGHT_RATIO - 2) / 2)
    drawText(caption, content.takeTop(CAPTION_HEIGHT), TextStyle(11.5, palette.primary, isCentered = false))
    val style = TextStyle(size, color, isBold = color == palette.text, isCentered = false, maxLineCount = lineCount)
    drawText(truncateStart(text, size, frame.width, lineCount), content.trim(top = CAPTION_HEIGHT), style)
}

private fun Painter.drawBackTranslation(frame: Rect) {
    val preview = if (hasUndoInStrip()) session.preview.preview else session.preview.currentPreview
    val text = truncateStart(getBackTranslationText(preview), 13.0, frame.width - 22, 2)
    val color = if (preview?.backTranslation is ApiResult.Success) palette.text else palette.textSecondary
    val style = TextStyle(13.0, color, isCentered = false, maxLineCount = 2)
    scene.draw(Box(frame.takeTop(1.0), palette.background, 0.0))
    scene.drawIcon("backTranslate", frame.takeLeft(14.0).centerSquare(14.0), palette.primary)
    drawStaticText("backTranslation", text, frame.trim(left = 22.0), style)
}
