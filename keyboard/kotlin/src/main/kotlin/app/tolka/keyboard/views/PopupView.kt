package app.tolka.keyboard.views

import app.tolka.keyboard.layout.FlickDirection
import app.tolka.keyboard.layout.Key
import app.tolka.keyboard.render.Box
import app.tolka.keyboard.render.Rect
import app.tolka.keyboard.render.TextStyle
import app.tolka.keyboard.touch.AlternatesPopup
import app.tolka.keyboard.touch.POPUP_PADDING
import app.tolka.keyboard.touch.Press
import app.tolka.keyboard.touch.PressMode

private const val PREVIEW_HEIGHT = 52.0
private const val PREVIEW_MIN_WIDTH = 46.0
private const val POPUP_RADIUS = 11.0

/** Draws what a finger on a character key shows: its alternates, its flick guide or its preview. */
internal fun Painter.drawPopup(press: Press) {
    val control = press.control?.takeIf { press.mode == PressMode.TAP } ?: return
    val key = control.key?.takeIf { it.function == null } ?: return
    val alternates = press.alternates
    val isGrid = key.isEmoji || session.layouts.getKeyPage(needsGlobeKey = false).isGrid
    when {
        alternates != null -> drawAlternates(alternates)
        press.hasFlickGuide -> drawFlickGuide(key, control.keyFrame.inset(-2.5, -3.0), press.flickDirection)
        !isGrid && !session.editor.traits.type.isSecret -> drawKeyPreview(control.label, control.keyFrame)
    }
}

private fun Painter.drawKeyPreview(text: String, keyFrame: Rect) {
    val width = maxOf(PREVIEW_MIN_WIDTH, keyFrame.width + 8)
    val x = (keyFrame.centerX - width / 2).coerceIn(1.0, scene.bounds.right - width - 1)
    val frame = Rect(x, maxOf(1.0, keyFrame.y - PREVIEW_HEIGHT - 2), width, PREVIEW_HEIGHT)
    drawPopupBox(frame)
    drawText(text, frame, TextStyle(30.0, palette.text))
}

private fun Painter.drawAlternates(popup: AlternatesPopup) {
    drawPopupBox(popup.frame.inset(-POPUP_PADDING, -POPUP_PADDING))
    popup.choices.forEachIndexed { index, choice ->
        drawChoice(session.editor.applyShift(choice), popup.getCell(index), index == popup.selectedIndex)
    }
}

/** The cross is centred on the key, and moves only as far as it must to stay inside the keyboard. */
private fun Painter.drawFlickGuide(key: Key, keyCell: Rect, direction: FlickDirection?) {
    val center = keyCell.copy(y = keyCell.y.coerceIn(keyCell.height, scene.bounds.bottom - 2 * keyCell.height))
    val horizontalBar = center.inset(-center.width, 0.0)
    drawPopupBox(horizontalBar)
    drawPopupBox(center.inset(0.0, -center.height))
    scene.draw(Box(horizontalBar, palette.popup, POPUP_RADIUS))
    drawChoice(key.text, center, direction == null)
    for (flick in FlickDirection.entries) {
        val cell = center.translate(flick.columnOffset * center.width, flick.rowOffset * center.height)
        drawChoice(key.flicks[flick.ordinal], cell, flick == direction)
    }
}

private fun Painter.drawPopupBox(frame: Rect) = scene.draw(Box(frame, palette.popup, POPUP_RADIUS, isElevated = true))

private fun Painter.drawChoice(text: String, cell: Rect, isSelected: Boolean) {
    if (isSelected) scene.draw(Box(cell, palette.primary, KEY_RADIUS))
    val isDomain = text.startsWith('.') && text.length > 1
    drawText(text, cell, TextStyle(if (isDomain) 17.0 else 23.0, if (isSelected) palette.onPrimary else palette.text))
}
