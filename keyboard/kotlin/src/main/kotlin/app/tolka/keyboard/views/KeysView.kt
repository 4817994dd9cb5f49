package app.tolka.keyboard.views

import app.tolka.keyboard.editing.FieldAction
import app.tolka.keyboard.layout.Key
import app.tolka.keyboard.layout.KeyFunction
import app.tolka.keyboard.layout.LATIN_LABEL
import app.tolka.keyboard.layout.layOutKeys
import app.tolka.keyboard.render.Box
import app.tolka.keyboard.render.Control
import app.tolka.keyboard.render.Rect
import app.tolka.keyboard.render.TextStyle
import app.tolka.keyboard.render.estimateTextWidth

private const val KEY_GAP = 5.0
private const val CHARACTER_SIZE = 22.0
private const val FUNCTION_LABEL_SIZE = 15.0
private val FIELD_ACTION_ICONS = mapOf(
    FieldAction.NEWLINE to "enter",
    FieldAction.GO to "cursorRight",
    FieldAction.SEARCH to "search",
    FieldAction.SEND to "send",
    FieldAction.NEXT to "chevronRight",
    FieldAction.DONE to "check",
)

/** [text] or [icon] is drawn; [label] is spoken. */
private class KeyFace(val label: String, val text: String = "", val icon: String? = null)

internal fun Painter.drawKeys(frame: Rect, isDimmed: Boolean) {
    val keyPage = session.layouts.getKeyPage(display.needsGlobeKey)
    val verticalInset = if (keyPage.isGrid || display.isLandscape || keyPage.hasDigitRow) 3.0 else 4.5
    for (position in layOutKeys(keyPage.buildRows(session.data.pages), frame.inset(KEY_GAP / 2, 0.0), keyPage.isGrid)) {
        val isLeftmost = position.hitFrame.x <= KEY_GAP / 2
        val isRightmost = position.hitFrame.right >= frame.right - KEY_GAP
        val hitFrame = position.hitFrame.trim(
            left = if (isLeftmost) -KEY_GAP / 2 else 0.0,
            right = if (isRightmost) -KEY_GAP / 2 else 0.0,
        )
        drawKey(position.key, position.cell.inset(KEY_GAP / 2, verticalInset), hitFrame, isDimmed)
    }
}

internal fun Painter.drawKey(key: Key, frame: Rect, hitFrame: Rect, isDimmed: Boolean = false) {
    // The row makes the id unique where a page repeats a character.
    val id = "key:${key.text}:${(scene.bounds.bottom - hitFrame.bottom).toInt()}"
    val editor = session.editor
    val face = getKeyFace(key)
    val hasAction = editor.traits.action != FieldAction.NEWLINE || editor.composition.needsConfirmation
    val isSelected = key.function == KeyFunction.SHIFT && editor.shift.isActive
    val background = when {
        scene.isPressed(id) -> palette.pressedKey
        key.function == KeyFunction.ENTER && hasAction && !isDimmed -> palette.primary
        key.function in listOf(null, KeyFunction.SPACE, KeyFunction.KANA_MODIFIER) -> palette.key
        else -> palette.functionKey
    }
    val color = when {
        isDimmed -> palette.textDisabled
        background == palette.primary -> palette.onPrimary
        isSelected -> palette.primary
        key.function == KeyFunction.SPACE -> palette.textSecondary
        else -> palette.text
    }
    scene.draw(Box(frame.copy(y = frame.y + 1), palette.keyShadow, KEY_RADIUS))
    scene.draw(Box(frame, background, KEY_RADIUS))
    if (face.icon != null) {
        scene.drawIcon(face.icon, frame.centerSquare(21.0), color, isFilled = isSelected)
    } else if (key.hint != null) {
        drawText(face.text, frame.trim(bottom = frame.height / 4), TextStyle(CHARACTER_SIZE, color))
        drawText(key.hint, frame.takeBottom(frame.height * 0.4), TextStyle(10.0, palette.textSecondary))
    } else {
        val isCharacter = face.text.length == 1
        val size = if (key.function == null && isCharacter) CHARACTER_SIZE else FUNCTION_LABEL_SIZE
        val fittingSize = frame.width * if (isCharacter) 0.8 else 0.95 / estimateTextWidth(face.text, 1.0)
        drawText(face.text, frame, TextStyle(minOf(size, fittingSize), color))
    }
    scene.add(Control(id, face.label, hitFrame, key, keyFrame = frame, isSelected = isSelected))
}

private fun Painter.getKeyFace(key: Key): KeyFace {
    val editor = session.editor
    val layouts = session.layouts
    val function = key.function ?: return editor.applyShift(key.text).let { KeyFace(it, key.label ?: it) }
    val label = settings.getString(function.id)
    val action = editor.traits.action
    if (editor.composition.needsConfirmation) {
        if (function == KeyFunction.ENTER) return KeyFace(settings.getString("confirm"), "確定")
        if (function == KeyFunction.SPACE || function == KeyFunction.CONVERT) return KeyFace(label, "変換")
    }
    if (function == KeyFunction.SHIFT && editor.shift.isLocked) {
        return KeyFace(settings.getString("capsLock"), icon = "capsLock")
    }
    val lettersLabel = layouts.layout.lettersLabel
    val usesLatin = layouts.usesLatin
    return when (function) {
        KeyFunction.SPACE -> KeyFace(label, if (layouts.page.isNumberPad) label else layouts.title)
        KeyFunction.ENTER -> KeyFace(settings.getString(action.id), icon = FIELD_ACTION_ICONS[action])
        KeyFunction.CONVERT -> KeyFace(settings.getString("space"), "空白")
        KeyFunction.KANA_MODIFIER -> KeyFace(label, "小゛゜")
        KeyFunction.LETTERS -> KeyFace(label, if (usesLatin) LATIN_LABEL else lettersLabel)
        KeyFunction.LATIN -> if (usesLatin) KeyFace(layouts.layout.name, lettersLabel) else KeyFace(label, LATIN_LABEL)
        KeyFunction.SYMBOLS -> KeyFace(label, "123")
        KeyFunction.MORE_SYMBOLS -> KeyFace(label, "#+=")
        else -> KeyFace(label, icon = function.id)
    }
}
