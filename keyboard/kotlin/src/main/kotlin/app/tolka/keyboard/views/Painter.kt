package app.tolka.keyboard.views

import app.tolka.keyboard.Display
import app.tolka.keyboard.Panel
import app.tolka.keyboard.Session
import app.tolka.keyboard.render.Box
import app.tolka.keyboard.render.Control
import app.tolka.keyboard.render.Label
import app.tolka.keyboard.render.Point
import app.tolka.keyboard.render.Rect
import app.tolka.keyboard.render.Scene
import app.tolka.keyboard.render.ScrollArea
import app.tolka.keyboard.render.TextStyle
import app.tolka.keyboard.render.estimateTextWidth

internal const val GUTTER = 6.0
internal const val KEY_RADIUS = 8.0
internal const val CARD_RADIUS = 12.0
internal const val TOUCH_TARGET = 44.0
private const val PILL_HEIGHT = 32.0
private const val PILL_TEXT_SIZE = 14.0
private const val PILL_PADDING = 12.0
private const val PILL_ICON_SIZE = 16.0
private const val PILL_ICON_GAP = 5.0
private const val PILL_MARGIN = 3.0

/** A rounded button with [text], an [icon] or both. [label] is spoken. A selected pill has the accent colour. */
internal class Pill(
    val id: String,
    val text: String = "",
    val icon: String? = null,
    val label: String = text,
    val isSelected: Boolean = false,
    val color: Int? = null,
    val onTap: () -> Unit,
) {
    val contentWidth =
        estimateTextWidth(text, PILL_TEXT_SIZE) + if (icon == null) 0.0 else PILL_ICON_SIZE + PILL_ICON_GAP
    val width = if (text.isEmpty()) TOUCH_TARGET else contentWidth + 2 * (PILL_PADDING + PILL_MARGIN)
}

/** What the drawing functions of this package share, and the parts that several of them use. */
internal class Painter(val scene: Scene, val session: Session, val display: Display) {
    val palette = scene.palette
    val settings = session.settings

    fun getBackground(id: String, restingColor: Int = palette.key): Int =
        if (scene.isPressed(id)) palette.pressedKey else restingColor

    fun drawText(text: String, frame: Rect, style: TextStyle) = scene.draw(Label(text, frame, style))

    /** Draws text that a screen reader can reach. */
    fun drawStaticText(id: String, text: String, frame: Rect, style: TextStyle) {
        drawText(text, frame, style)
        scene.add(Control(id, text, frame))
    }

    fun drawPill(pill: Pill, hitFrame: Rect) {
        val frame = hitFrame.inset(PILL_MARGIN, (hitFrame.height - PILL_HEIGHT) / 2)
        val color = if (pill.isSelected) palette.onPrimary else pill.color ?: palette.text
        scene.draw(Box(frame, if (pill.isSelected) palette.primary else getBackground(pill.id), PILL_HEIGHT / 2))
        val content = frame.inset(maxOf(PILL_ICON_GAP, (frame.width - pill.contentWidth) / 2), 0.0)
        if (pill.icon != null) {
            val leadingFrame = content.takeLeft(PILL_ICON_SIZE).centerSquare(PILL_ICON_SIZE)
            scene.drawIcon(pill.icon, if (pill.text.isEmpty()) frame.centerSquare(19.0) else leadingFrame, color)
        }
        if (pill.text.isNotEmpty()) {
            val textFrame = if (pill.icon == null) frame else content.trim(PILL_ICON_SIZE, right = -PILL_ICON_GAP)
            drawText(pill.text, textFrame, TextStyle(PILL_TEXT_SIZE, color, isBold = true))
        }
        scene.add(Control(pill.id, pill.label, hitFrame, isSelected = pill.isSelected, onTap = pill.onTap))
    }

    /** Draws [pill] at the right end of [frame], and returns the rest of [frame]. */
    fun drawTrailingPill(pill: Pill, frame: Rect): Rect {
        drawPill(pill, frame.takeRight(pill.width))
        return frame.trim(right = pill.width)
    }

    fun drawPillRow(id: String, pills: List<Pill>, frame: Rect) {
        val widths = pills.map { it.width }
        drawScrollArea(ScrollArea(id, frame, widths.sum() + GUTTER, isHorizontal = true)) { content ->
            pills.zip(content.trim(left = GUTTER / 2).sliceColumns(widths), ::drawPill)
        }
    }

    /** Draws a borderless icon, on a tinted capsule while it is selected or pressed. */
    fun drawIconButton(icon: String, control: Control, color: Int = palette.textSecondary) {
        val frame = control.frame
        if (control.isSelected || scene.isPressed(control.id)) {
            val capsule = frame.inset(1.0, (frame.height - PILL_HEIGHT) / 2)
            scene.draw(Box(capsule, palette.primaryContainer, PILL_HEIGHT / 2))
        }
        scene.drawIcon(icon, frame.centerSquare(20.0), if (control.isSelected) palette.primary else color)
        scene.add(control)
    }

    /** Draws an icon followed by [text]. */
    fun drawHint(icon: String, text: String, frame: Rect) {
        scene.drawIcon(icon, frame.takeLeft(28.0).centerSquare(14.0), palette.textSecondary)
        val lineCount = if (frame.height < TOUCH_TARGET) 1 else 2
        val style = TextStyle(12.5, palette.textSecondary, isCentered = false, maxLineCount = lineCount)
        drawStaticText("hint", text, frame.trim(left = 28.0), style)
    }

    fun drawScrollArea(area: ScrollArea, drawContent: (Rect) -> Unit) =
        scene.drawScrollArea(area, session.scroller.getOffset(area), drawContent)

    /** Draws the visible cells of a scrolling grid of [cellCount] cells, each at least as large as [minCell]. */
    fun drawGrid(frame: Rect, cellCount: Int, minCell: Point, drawCell: (Int, Rect) -> Unit) {
        val columnCount = maxOf(1, (frame.width / minCell.x).toInt())
        val cellWidth = frame.width / columnCount
        val rowCount = (cellCount + columnCount - 1) / columnCount
        drawScrollArea(ScrollArea("grid", frame, rowCount * minCell.y)) { content ->
            for (index in 0 until cellCount) {
                val x = content.x + index % columnCount * cellWidth
                val cell = Rect(x, content.y + index / columnCount * minCell.y, cellWidth, minCell.y)
                if (cell.intersect(frame) != null) drawCell(index, cell)
            }
        }
    }

    /** Draws the button that returns to the keys at the bottom of [frame], and returns the space beside it. */
    fun drawPanelFooter(frame: Rect): Rect {
        val footer = frame.takeBottom(TOUCH_TARGET).inset(GUTTER / 2, 0.0)
        val hitFrame = footer.takeLeft(86.0)
        val button = hitFrame.inset(GUTTER / 2, 4.0)
        val text = session.layouts.layout.lettersLabel
        scene.draw(Box(button, getBackground("backToKeys", palette.functionKey), KEY_RADIUS))
        scene.drawIcon("keyboard", button.trim(left = 8.0).takeLeft(20.0).centerSquare(18.0), palette.text)
        drawText(text, button.trim(left = 28.0, right = 4.0), TextStyle(15.0, palette.text))
        scene.add(Control("backToKeys", settings.getString("backToKeys"), hitFrame) { session.showPanel(Panel.KEYS) })
        return footer.trim(left = hitFrame.width)
    }
}
