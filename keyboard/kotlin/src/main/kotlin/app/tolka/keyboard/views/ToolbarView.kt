package app.tolka.keyboard.views

import app.tolka.keyboard.Panel
import app.tolka.keyboard.render.Box
import app.tolka.keyboard.render.Control
import app.tolka.keyboard.render.Rect
import app.tolka.keyboard.render.TextStyle
import app.tolka.keyboard.translation.Notice

private const val LANGUAGE_CHIP_WIDTH = 56.0
private val PANEL_TITLES = mapOf(
    Panel.LANGUAGES to "languagePicker",
    Panel.PREVIEW to "translation",
    Panel.REPLIES to "replies",
    Panel.WRITE_TOOLS to "writeTools",
    Panel.COPIED_TEXT to "copiedMessage",
)

internal fun Painter.drawToolbar(frame: Rect) {
    if (!session.editor.traits.canSend) return drawPrivateToolbar(frame)
    var rest = frame.inset(GUTTER / 2, 0.0)
    val label = settings.getString("translate")
    val toggle = Pill("translate", icon = "translate", label = label, isSelected = settings.prefs.translateOn) {
        settings.updatePrefs { it.copy(translateOn = !it.translateOn) }
        session.showPanel(Panel.KEYS)
    }
    drawPill(toggle, rest.takeLeft(toggle.width + 2))
    rest = rest.trim(left = toggle.width + 2)
    if (settings.state != null) {
        drawLanguageChip(rest.takeLeft(LANGUAGE_CHIP_WIDTH))
        rest = rest.trim(left = LANGUAGE_CHIP_WIDTH)
    }
    drawToolbarMiddle(rest.trim(right = 2 * TOUCH_TARGET))
    drawPanelButton("replies", Panel.REPLIES, rest.trim(right = TOUCH_TARGET).takeRight(TOUCH_TARGET))
    drawPanelButton("writeTools", Panel.WRITE_TOOLS, rest.takeRight(TOUCH_TARGET))
}

internal fun Painter.drawLayoutRow(frame: Rect) {
    val layouts = session.layouts
    val layoutPills = layouts.enabledLayouts.map { layout ->
        Pill("layout:${layout.id}", layout.name, isSelected = layout.id == layouts.layout.id) {
            layouts.select(layout)
            session.showPanel(Panel.KEYS)
        }
    }
    val label = settings.getString("otherKeyboards")
    val systemPill = Pill("otherKeyboards", icon = "globe", label = label, onTap = session.host::switchToNextKeyboard)
    drawPillRow("layouts", layoutPills, drawTrailingPill(systemPill, frame.trim(right = GUTTER / 2)))
}

/** A private field has none of the buttons that send text. A number pad has no room for the globe among its keys. */
private fun Painter.drawPrivateToolbar(frame: Rect) {
    val hasGlobe = display.needsGlobeKey && session.layouts.page.isNumberPad
    val rest = frame.trim(left = GUTTER, right = if (hasGlobe) TOUCH_TARGET else GUTTER)
    if (session.editor.composition.candidates.isEmpty()) {
        drawHint("lock", settings.getString("privateField"), rest)
    } else {
        drawSuggestions(rest)
    }
    if (!hasGlobe) return
    val globe = Control("globe", settings.getString("globe"), frame.takeRight(TOUCH_TARGET)) {
        session.host.switchToNextKeyboard()
    }
    drawIconButton("globe", globe)
}

private fun Painter.drawLanguageChip(hitFrame: Rect) {
    val isOpen = session.panel == Panel.LANGUAGES
    val frame = hitFrame.inset(2.0, 6.0)
    val code = settings.targetLang.substringBefore('-').uppercase()
    val chevron = if (isOpen) "chevronUp" else "chevronDown"
    scene.draw(Box(frame, if (isOpen) palette.primaryContainer else getBackground("language"), frame.height / 2))
    drawText(code, frame.trim(left = 5.0, right = 17.0), TextStyle(13.0, palette.text, isBold = true))
    scene.drawIcon(chevron, frame.takeRight(26.0).centerSquare(14.0), palette.textSecondary)
    val label = settings.getString("targetLanguage", settings.getLanguageName(settings.targetLang))
    scene.add(Control("language", label, hitFrame, isSelected = isOpen) { session.togglePanel(Panel.LANGUAGES) })
}

private fun Painter.drawPanelButton(id: String, panel: Panel, frame: Rect) {
    val isOpen = session.panel == panel
    val control = Control(id, settings.getString(id), frame, isSelected = isOpen) { session.togglePanel(panel) }
    val isAvailable = session.gateway.blockingNotice == null
    drawIconButton(id, control, if (isAvailable) palette.textSecondary else palette.textDisabled)
}

private fun Painter.drawToolbarMiddle(frame: Rect) {
    val title = PANEL_TITLES[session.panel]
    val isFieldEmpty = session.editor.buffer.text.isEmpty()
    val hasCandidates = session.editor.composition.candidates.isNotEmpty()
    val notice = session.gateway.blockingNotice
    if (title != null) {
        val style = TextStyle(14.5, palette.text, isBold = true, isCentered = false)
        drawStaticText("title", settings.getString(title), frame.trim(left = 8.0), style)
    } else if (session.replacer.undoableText != null) {
        if (!hasUndoInStrip()) drawCenteredPill(createUndoPill(), frame)
    } else if (notice == null && isFieldEmpty) {
        val pill = createTranslateCopiedPill("translateCopied")
        val fits = pill.width <= frame.width
        drawCenteredPill(if (fits) pill else createTranslateCopiedPill("translateCopiedShort"), frame)
    } else if (notice == Notice.NO_FULL_ACCESS && !settings.prefs.translateOn && (isFieldEmpty || !hasCandidates)) {
        drawHint(notice.icon, settings.getString(notice.id), frame)
    } else {
        drawSuggestions(frame)
    }
}

private fun Painter.createTranslateCopiedPill(textKey: String) = Pill(
    id = "translateCopied",
    text = settings.getString(textKey),
    icon = "clipboard",
    label = settings.getString("translateCopied"),
    color = palette.textSecondary,
) { session.showPanel(Panel.COPIED_TEXT) }

private fun Painter.drawCenteredPill(pill: Pill, frame: Rect) {
    drawPill(pill, frame.inset(maxOf(0.0, (frame.width - pill.width) / 2), 0.0))
}
