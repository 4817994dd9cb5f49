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
        val language = languages[index]
        val id = "language:${language.code}"
        val isSelected = language.code == settings.targetLang
        val card = cell.inset(GUTTER / 2, 2.5)
        scene.draw(
            Box(
                card,
                if (isSelected) {
                    palette.primaryContainer
                } else if (scene.isPressed(id)) {
                    palette.pressedKey
                } else {
                    palette.key
                },
                CARD_RADIUS,
            ),
        )
        val badge = card.takeLeft(TOUCH_TARGET).centerSquare(30.0)
        scene.draw(Box(badge, if (isSelected) palette.primary else palette.functionKey, 15.0))
        drawText(
            language.code.substringBefore('-').uppercase(),
            badge,
            TextStyle(11.0, if (isSelected) palette.onPrimary else palette.textSecondary, isBold = true),
        )
        val names = card.trim(TOUCH_TARGET, 5.0, 4.0, 5.0)
        drawText(language.name, names.takeTop(19.0), TextStyle(14.0, palette.text, isBold = true, isCentered = false))
        drawText(
            LEFT_TO_RIGHT_MARK + language.nativeName,
            names.trim(top = 19.0),
            TextStyle(11.5, palette.textSecondary, isCentered = false),
        )
        val control = Control(id, language.name, cell, isSelected = isSelected) {
            settings.updatePrefs { it.copy(targetLang = language.code) }
            session.showPanel(Panel.KEYS)
        }
        scene.add(control)
    }
}

internal fun Painter.drawEmojiTabs(frame: Rect) {
    val picker = session.emojiPicker
    val tabs = frame.inset(GUTTER / 2, 0.0)
    val tabWidth = tabs.width / picker.categoryIds.size
    picker.categoryIds.forEachIndexed { index, id ->
        val control =
            Control(
                id,
                settings.getString(id),
                tabs.copy(x = tabs.x + index * tabWidth, width = tabWidth),
                isSelected =
                id == picker.categoryId,
            ) {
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
        drawStaticText(
            "hint",
            settings.getString("noRecents"),
            grid,
            TextStyle(14.0, palette.textSecondary, maxLineCount = 2),
        )
    }
    drawGrid(grid, keys.size, EMOJI_CELL) { index, cell ->
        val key = keys[index]
        val id = "emoji:${key.text}"
        if (scene.isPressed(id)) scene.draw(Box(cell, palette.pressedKey, KEY_RADIUS))
        drawText(key.text, cell, TextStyle(28.0, palette.text))
        scene.add(Control(id, key.text, cell, key = key))
    }
    val footer = drawPanelFooter(frame)
    val backspace = footer.takeRight(64.0)
    drawText(
        settings.getString(session.emojiPicker.categoryId),
        footer.trim(right = 86.0),
        TextStyle(13.0, palette.textSecondary),
    )
    drawKey(Key(KeyFunction.BACKSPACE), backspace.inset(GUTTER / 2, 4.0), backspace)
}
