package app.tolka.keyboard.views

import app.tolka.keyboard.Panel
import app.tolka.keyboard.RECENTS_CATEGORY
import app.tolka.keyboard.layout.Key
import app.tolka.keyboard.layout.KeyFunction
import app.tolka.keyboard.render.Box
import app.tolka.keyboard.render.Control
import app.tolka.keyboard.render.Point
import app.tolka.keyboard.render.Rect
import app.tolka.keyboard.render.TextStyle
import app.tolka.shared.Language

private const val LEFT_TO_RIGHT_MARK = "\u200E"
private val LANGUAGE_CELL = Point(150.0, 50.0)
private val EMOJI_CELL = Point(44.0, 44.0)
private val CATEGORY_ICONS = mapOf(RECENTS_CATEGORY to "clock", "smileys" to "emoji")

/** Lists the current, recent and usual languages first. */
internal fun Painter.drawLanguagePicker(frame: Rect) {
    val state = settings.state ?: return
    val preferredCodes = listOf(settings.targetLang) + state.recentLangs + state.frequentLang + state.nativeLang
    val languages = (preferredCodes.mapNotNull(state::getLanguage) + state.languages).distinct()
    drawGrid(frame.inset(GUTTER / 2, 0.0), languages.size, LANGUAGE_CELL) { index, cell ->
        drawLanguage(languages[index], cell)
    }
}

private fun Painter.drawLanguage(language: Language, cell: Rect) {
    val id = "language:${language.code}"
    val isSelected = language.code == settings.targetLang
    val card = cell.inset(GUTTER / 2, 2.5)
    scene.draw(Box(card, if (isSelected) palette.primaryContainer else getBackground(id), CARD_RADIUS))
    val badge = card.takeLeft(TOUCH_TARGET).centerSquare(30.0)
    val badgeStyle = TextStyle(11.0, if (isSelected) palette.onPrimary else palette.textSecondary, isBold = true)
    scene.draw(Box(badge, if (isSelected) palette.primary else palette.functionKey, 15.0))
    drawText(language.code.substringBefore('-').uppercase(), badge, badgeStyle)
    val names = card.trim(left = TOUCH_TARGET, top = 5.0, right = 4.0, bottom = 5.0)
    val nativeNameStyle = TextStyle(11.5, palette.textSecondary, isCentered = false)
    drawText(language.name, names.takeTop(19.0), TextStyle(14.0, palette.text, isBold = true, isCentered = false))
    drawText(LEFT_TO_RIGHT_MARK + language.nativeName, names.trim(top = 19.0), nativeNameStyle)
    val control = Control(id, language.name, cell, isSelected = isSelected) {
        settings.updatePrefs { it.copy(targetLang = language.code) }
        session.showPanel(Panel.KEYS)
    }
    scene.add(control)
}

internal fun Painter.drawEmojiTabs(frame: Rect) {
    val picker = session.emojiPicker
    val ids = picker.categoryIds
    val tabs = frame.inset(GUTTER / 2, 0.0)
    for ((id, tab) in ids.zip(tabs.sliceColumns(ids.map { tabs.width / ids.size }))) {
        val control = Control(id, settings.getString(id), tab, isSelected = id == picker.categoryId) {
            picker.selectCategory(id)
            session.scroller.reset()
        }
        drawIconButton(CATEGORY_ICONS[id] ?: id, control)
    }
}

internal fun Painter.drawEmojiPanel(frame: Rect) {
    val keys = session.emojiPicker.keys
    val grid = frame.trim(left = GUTTER, right = GUTTER, bottom = TOUCH_TARGET)
    if (keys.isEmpty()) {
        val style = TextStyle(14.0, palette.textSecondary, maxLineCount = 2)
        drawStaticText("hint", settings.getString("noRecents"), grid, style)
    }
    drawGrid(grid, keys.size, EMOJI_CELL) { index, cell ->
        val key = keys[index]
        val id = "emoji:${key.text}"
        if (scene.isPressed(id)) scene.draw(Box(cell, palette.pressedKey, KEY_RADIUS))
        drawText(key.text, cell, TextStyle(28.0, palette.text))
        scene.add(Control(id, key.text, cell, key))
    }
    val footer = drawPanelFooter(frame)
    val backspace = footer.takeRight(64.0)
    val categoryName = settings.getString(session.emojiPicker.categoryId)
    drawText(categoryName, footer.trim(right = 86.0), TextStyle(13.0, palette.textSecondary))
    drawKey(Key(KeyFunction.BACKSPACE), backspace.inset(GUTTER / 2, 4.0), backspace)
}
