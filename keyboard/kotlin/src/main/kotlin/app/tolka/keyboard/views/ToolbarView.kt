package app.tolka.keyboard.views

import app.tolka.keyboard.Panel
import app.tolka.keyboard.layout.Page
import app.tolka.keyboard.render.Box
import app.tolka.keyboard.render.Control
import app.tolka.keyboard.render.Rect
import app.tolka.keyboard.render.TextStyle
import app.tolka.keyboard.translation.Notice

private const val LANGUAGE_CHIP_WIDTH = 56.0
private const val PANEL_BUTTON_WIDTH = 44.0
private val PANEL_TITLES = mapOf(
    Panel.LANGUAGES to "languagePicker",
    Panel.REPLIES to "replies",
    Panel.WRITE_TOOLS to "writeTools",
    Panel.COPIED_TEXT to "copiedMessage",
)

internal fun Painter.drawToolbar(frame: Rect) {
    if (!session.editor.traits.canSend) return drawPrivateToolbar(frame)
    var rest = frame.inset(GUTTER / 2, 0.0)
    val toggle =
        Pill(
            "translate",
            icon = "translate",
            label = settings.getString("translate"),
            isSelected = settings.prefs.translateOn,
        ) {
            settings.updatePrefs { it.copy(translateOn = !it.translateOn) }
            session.showPanel(Panel.KEYS)
        }
    drawPill(toggle, rest.takeLeft(toggle.width + 2))
    rest = rest.trim(left = toggle.width + 2)
    if (settings.state != null) {
        drawLanguageChip(rest.takeLeft(LANGUAGE_CHIP_WIDTH))
        rest = rest.trim(left = LANGUAGE_CHIP_WIDTH)
    }
    drawToolbarMiddle(rest.trim(right = 2 * PANEL_BUTTON_WIDTH))
    drawPanelButton("replies", Panel.REPLIES, rest.trim(right = PANEL_BUTTON_WIDTH).takeRight(PANEL_BUTTON_WIDTH))
    drawPanelButton("writeTools", Panel.WRITE_TOOLS, rest.takeRight(PANEL_BUTTON_WIDTH))
}

/** A private field has none of the buttons that send text. A number pad has no room for the globe among its keys. */
private fun Painter.drawPrivateToolbar(frame: Rect) {
    val hasGlobe = display.needsGlobeKey && (session.layouts.page == Page.NUMBER || session.layouts.page == Page.PHONE)
    val rest = frame.trim(left = GUTTER, right = if (hasGlobe) TOUCH_TARGET else GUTTER)
    if (session.editor.composition.candidates.isEmpty()) {
        drawHint(
            "lock",
            settings.getString("privateField"),
            rest,
        )
    } else {
        drawSuggestions(rest)
    }
    if (hasGlobe) {
        drawIconButton(
            "globe",
            Control(
                "globe",
                settings.getString("globe"),
                frame.takeRight(TOUCH_TARGET),
                onTap = session.host::switchToNextKeyboard,
            ),
        )
    }
}

private fun Painter.drawLanguageChip(hitFrame: Rect) {
    val isOpen = session.panel == Panel.LANGUAGES
    val frame = hitFrame.inset(2.0, 6.0)
    scene.draw(
        Box(
            frame,
            if (isOpen ||
                scene.isPressed("language")
            ) {
                palette.primaryContainer
            } else {
                palette.key
            },
            frame.height / 2,
        ),
    )
    drawText(
        settings.targetLang.substringBefore('-').uppercase(),
        frame.trim(left = 5.0, right = 17.0),
        TextStyle(13.0, palette.text, isBold = true),
    )
    scene.drawIcon(
        if (isOpen) "chevronUp" else "chevronDown",
        frame.takeRight(26.0).centerSquare(14.0),
        palette.textSecondary,
    )
    val label = settings.getString("targetLanguage", settings.getLanguageName(settings.targetLang))
    scene.add(Control("language", label, hitFrame, isSelected = isOpen) { session.togglePanel(Panel.LANGUAGES) })
}

private fun Painter.drawPanelButton(id: String, panel: Panel, frame: Rect) {
    val control =
        Control(id, settings.getString(id), frame, isSelected = session.panel == panel) { session.togglePanel(panel) }
    drawIconButton(
        id,
        control,
        if (session.gateway.blockingNotice ==
            null
        ) {
            palette.textSecondary
        } else {
            palette.textDisabled
        },
    )
}

private fun Painter.drawToolbarMiddle(frame: Rect) {
    val title = PANEL_TITLES[session.panel]
    val isFieldEmpty = session.editor.buffer.text.isEmpty()
    val hasCandidates = session.editor.composition.candidates.isNotEmpty()
    val notice = session.gateway.blockingNotice
    when {
        title != null -> drawStaticText(
            "title",
            settings.getString(title),
            frame.trim(left = 8.0),
            TextStyle(14.5, palette.text, isBold = true, isCentered = false),
        )

        session.replacer.undoableText != null && !hasUndoInStrip() -> drawCenteredPill(createUndoPill(), frame)

        notice == null && isFieldEmpty ->
            drawCenteredPill(
                Pill(
                    "translateCopied",
                    settings.getString("translateCopied"),
                    "clipboard",
                    color = palette.textSecondary,
                ) {
                    session.showPanel(Panel.COPIED_TEXT)
                },
                frame,
            )

        notice == Notice.NO_FULL_ACCESS && !settings.prefs.translateOn && (isFieldEmpty || !hasCandidates) -> drawHint(
            notice.icon,
            settings.getString(notice.id),
            frame,
        )

        else -> drawSuggestions(frame)
    }
}

private fun Painter.drawCenteredPill(pill: Pill, frame: Rect) = drawPill(
    pill,
    frame.inset(
        maxOf(
            0.0,
            (frame.width - pill.width) / 2,
        ),
        0.0,
    ),
)

internal fun Painter.drawLayoutRow(frame: Rect) {
    val layouts = session.layouts
    val layoutPills = layouts.enabledLayouts.map { layout ->
        Pill("layout:${layout.id}", layout.name, isSelected = layout.id == layouts.layout.id) {
            layouts.select(layout)
            session.showPanel(Panel.KEYS)
        }
    }
    val systemPill =
        Pill(
            "otherKeyboards",
            icon = "globe",
            label = settings.getString("otherKeyboards"),
            onTap = session.host::switchToNextKeyboard,
        )
    drawPillRow("layouts", layoutPills, drawTrailingPill(systemPill, frame.trim(right = GUTTER / 2)))
}
