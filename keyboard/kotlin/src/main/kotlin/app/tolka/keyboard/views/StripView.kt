package app.tolka.keyboard.views

import app.tolka.keyboard.Display
import app.tolka.keyboard.Panel
import app.tolka.keyboard.Session
import app.tolka.keyboard.render.Box
import app.tolka.keyboard.render.Control
import app.tolka.keyboard.render.LINE_HEIGHT_RATIO
import app.tolka.keyboard.render.Rect
import app.tolka.keyboard.render.TextStyle
import app.tolka.keyboard.render.estimateTextWidth
import app.tolka.keyboard.render.truncateStart
import app.tolka.keyboard.translation.Notice
import app.tolka.keyboard.translation.getNotice
import app.tolka.shared.ApiResult

private const val PORTRAIT_HEIGHT = 66.0
private const val LANDSCAPE_HEIGHT = 52.0
private const val BACK_TRANSLATION_HEIGHT = 38.0
private const val CAPTION_HEIGHT = 15.0
private const val TEXT_INSET = 12.0

/** Depends on the prefs and the field only, so that the app's layout does not move while the user types. */
internal fun getStripHeight(session: Session, display: Display): Double {
    val prefs = session.settings.prefs
    if (!prefs.translateOn || !session.editor.traits.canSend) return 0.0
    return (if (display.isLandscape) LANDSCAPE_HEIGHT else PORTRAIT_HEIGHT) +
        if (prefs.isBackTranslationEnabled) BACK_TRANSLATION_HEIGHT else 0.0
}

internal fun Painter.hasUndoInStrip(): Boolean =
    settings.prefs.translateOn && session.replacer.undoableText != null && session.preview.query == null

internal fun Painter.createUndoPill() =
    Pill("undo", settings.getString("undo"), "undo", color = palette.primary, onTap = session.replacer::undo)

internal fun Painter.drawStrip(frame: Rect) {
    val card = frame.trim(GUTTER, GUTTER, GUTTER)
    val notice = session.preview.notice
    if (notice != null && !hasUndoInStrip()) return drawNotice(notice, card, session.preview::retry)

    val hasBackTranslation = settings.prefs.isBackTranslationEnabled
    val row = card.trim(
        left = TEXT_INSET,
        right = 5.0,
        bottom = if (hasBackTranslation) BACK_TRANSLATION_HEIGHT else 0.0,
    )
    scene.draw(Box(card, if (scene.isPressed("preview")) palette.pressedKey else palette.primaryContainer, CARD_RADIUS))
    if (hasUndoInStrip()) {
        val textFrame = drawTrailingPill(createUndoPill(), row)
        drawStripText(settings.getString("replaced"), session.replacer.undoableText.orEmpty(), textFrame, palette.text)
    } else {
        drawPreview(row)
    }
    if (hasBackTranslation) drawBackTranslation(card.takeBottom(BACK_TRANSLATION_HEIGHT).inset(TEXT_INSET, 0.0))
}

private fun Painter.drawPreview(row: Rect) {
    val controller = session.preview
    val isCurrent = controller.currentPreview != null
    val text = controller.preview?.response?.resultText
    val sourceLang = controller.preview?.response?.detectedLang ?: controller.sourceLang
    val caption = "${settings.getLanguageName(sourceLang)} → ${settings.getLanguageName(settings.targetLang)}"
    val displayedText = text ?: settings.getString(if (controller.query == null) "typeToTranslate" else "translating")
    val label = if (isCurrent) settings.getString("replaceWith", displayedText) else "$caption. $displayedText"
    scene.add(
        Control(
            "preview",
            label,
            row.trim(left = -TEXT_INSET),
            onTap = (controller::replace).takeIf {
                isCurrent
            },
        ),
    )

    val replaceLabel = settings.getString("replace")
    val hasRoomForLabel = estimateTextWidth(displayedText, 18.0) < row.width - 160 && row.width > 320
    val replacePill =
        Pill(
            "replace",
            if (hasRoomForLabel) replaceLabel else "",
            "insert",
            replaceLabel,
            color = palette.primary,
            onTap = controller::replace,
        )
    val rest = if (isCurrent) drawTrailingPill(replacePill, row) else row.trim(right = TOUCH_TARGET)
    val isChecking = settings.prefs.isBackTranslationEnabled
    val toggleFrame = if (text == null) row.takeRight(TOUCH_TARGET) else rest.takeRight(TOUCH_TARGET)
    drawIconButton(
        "backTranslate",
        Control(
            "backTranslate",
            settings.getString("backTranslate"),
            toggleFrame,
            isSelected = isChecking,
            onTap = controller::toggleBackTranslation,
        ),
    )
    drawStripText(
        caption,
        displayedText,
        row.trim(right = row.right - toggleFrame.x),
        if (isCurrent) palette.text else palette.textSecondary,
    )
}

/** A long text takes two smaller lines, and shows its end, where the user is typing. */
private fun Painter.drawStripText(caption: String, text: String, frame: Rect, color: Int) {
    val isShort = estimateTextWidth(text, 18.0) <= frame.width && '\n' !in text
    val lineCount = if (isShort || display.isLandscape) 1 else 2
    val size = if (isShort) 18.0 else 14.0
    val content = frame.inset(0.0, (frame.height - CAPTION_HEIGHT - lineCount * size * LINE_HEIGHT_RATIO - 2) / 2)
    drawText(caption, content.takeTop(CAPTION_HEIGHT), TextStyle(11.5, palette.primary, isCentered = false))
    val style = TextStyle(size, color, isBold = color == palette.text, isCentered = false, maxLineCount = lineCount)
    drawText(truncateStart(text, size, frame.width, lineCount), content.trim(top = CAPTION_HEIGHT), style)
}

private fun Painter.drawBackTranslation(frame: Rect) {
    val preview = session.preview.currentPreview ?: session.preview.preview.takeIf { hasUndoInStrip() }
    val text = when (val result = preview?.backTranslation) {
        is ApiResult.Success -> truncateStart(result.value.resultText, 13.0, frame.width - 22, 2)
        is ApiResult.Failure -> settings.getString(getNotice(result.error).id)
        null -> settings.getString(if (session.preview.query == null) "backTranslationHint" else "translating")
    }
    val color = if (preview?.backTranslation is ApiResult.Success) palette.text else palette.textSecondary
    scene.draw(Box(frame.takeTop(1.0), palette.background, 0.0))
    scene.drawIcon("backTranslate", frame.takeLeft(14.0).centerSquare(14.0), palette.primary)
    drawStaticText(
        "backTranslation",
        text,
        frame.trim(left = 22.0),
        TextStyle(13.0, color, isCentered = false, maxLineCount = 2),
    )
}

internal fun Painter.drawNotice(notice: Notice, card: Rect, onRetry: () -> Unit) {
    scene.draw(Box(card, palette.warningSurface, CARD_RADIUS, palette.warningBorder))
    scene.drawIcon(notice.icon, card.takeLeft(TOUCH_TARGET).centerSquare(20.0), palette.warning)
    var frame = card.trim(left = TOUCH_TARGET, right = 5.0)
    if (notice.canRetry) {
        frame =
            drawTrailingPill(
                Pill("retry", settings.getString("retry"), color = palette.warning, onTap = onRetry),
                frame,
            )
    }
    val message = settings.getString(notice.id)
    val style = TextStyle(14.0, palette.warning, isBold = true, isCentered = false, maxLineCount = 2)
    val hasSubtitle = session.panel == Panel.KEYS && estimateTextWidth(message, style.size) <= frame.width
    if (!hasSubtitle) return drawStaticText("notice", message, frame, style)
    val lines = frame.inset(0.0, frame.height / 2 - 18)
    drawStaticText("notice", message, lines.takeTop(20.0), style.copy(maxLineCount = 1))
    drawText(
        settings.getString("keepTyping"),
        lines.takeBottom(16.0),
        TextStyle(12.0, palette.warning, isCentered = false),
    )
}
