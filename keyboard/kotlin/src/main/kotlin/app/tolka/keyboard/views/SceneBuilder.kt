package app.tolka.keyboard.views

import app.tolka.keyboard.Display
import app.tolka.keyboard.Panel
import app.tolka.keyboard.Session
import app.tolka.keyboard.render.Rect
import app.tolka.keyboard.render.Scene
import app.tolka.keyboard.touch.Press

// A shell may ask for the height before its view has a width.
private const val MIN_WIDTH = 240.0
private const val TOOLBAR_HEIGHT = 44.0
private const val PORTRAIT_ROW_HEIGHT = 55.0
private const val LANDSCAPE_ROW_HEIGHT = 40.0
private const val ROW_COUNT = 4.0
private const val ROW_COUNT_WITH_DIGITS = 4.5

// The other panels take over the strip's space, so that opening one never changes the height.
private val PANELS_WITH_STRIP = setOf(Panel.KEYS, Panel.LAYOUTS, Panel.CANDIDATES, Panel.EMOJI)

/** Draws the whole keyboard: the strip, the toolbar, the keys or a panel, and the popups of [presses]. */
internal fun buildScene(session: Session, display: Display, presses: Collection<Press>): Scene {
    val stripHeight = getStripHeight(session, display)
    val rowHeight = if (display.isLandscape) LANDSCAPE_ROW_HEIGHT else PORTRAIT_ROW_HEIGHT
    val keyAreaHeight = rowHeight * if (session.layouts.usesVni) ROW_COUNT_WITH_DIGITS else ROW_COUNT
    val bounds = Rect(0.0, 0.0, maxOf(MIN_WIDTH, display.width), stripHeight + TOOLBAR_HEIGHT + keyAreaHeight)
    val pressedIds = presses.filter { it.isHighlighted }.mapNotNull { it.control?.id }.toSet()
    val palette = session.data.palettes.getValue(if (display.isDark) "dark" else "light")
    val scene = Scene(bounds, palette, session.data.icons, pressedIds)
    val painter = Painter(scene, session, display)

    val hasStrip = stripHeight > 0 && session.panel in PANELS_WITH_STRIP
    if (hasStrip) painter.drawStrip(bounds.takeTop(stripHeight))
    val content = bounds.trim(top = if (hasStrip) stripHeight else 0.0)
    val toolbar = content.takeTop(TOOLBAR_HEIGHT)
    val body = content.trim(top = TOOLBAR_HEIGHT)
    when {
        session.panel == Panel.EMOJI -> painter.drawEmojiTabs(toolbar)
        session.panel == Panel.LAYOUTS -> painter.drawLayoutRow(toolbar)
        session.editor.composition.needsConfirmation -> painter.drawCandidateBar(toolbar)
        else -> painter.drawToolbar(toolbar)
    }
    when (session.panel) {
        Panel.KEYS, Panel.LAYOUTS -> painter.drawKeys(body, isDimmed = presses.any { it.hasFlickGuide })
        Panel.CANDIDATES -> painter.drawCandidateGrid(body)
        Panel.LANGUAGES -> painter.drawLanguagePicker(body)
        Panel.EMOJI -> painter.drawEmojiPanel(body)
        Panel.PREVIEW -> painter.drawPreviewPanel(body)
        Panel.REPLIES, Panel.WRITE_TOOLS, Panel.COPIED_TEXT -> painter.drawAssistPanel(body)
    }
    presses.forEach(painter::drawPopup)
    return scene
}
