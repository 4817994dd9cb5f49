package app.tolka.keyboard.views

import app.tolka.keyboard.Panel
import app.tolka.keyboard.render.Box
import app.tolka.keyboard.render.Control
import app.tolka.keyboard.render.LINE_HEIGHT_RATIO
import app.tolka.keyboard.render.Rect
import app.tolka.keyboard.render.ScrollArea
import app.tolka.keyboard.render.TextStyle
import app.tolka.keyboard.render.estimateLineCount
import app.tolka.keyboard.render.estimateTextWidth
import app.tolka.keyboard.translation.WRITE_STYLES
import app.tolka.shared.Limits

private const val HEADER_HEIGHT = 22.0
private const val NOTICE_HEIGHT = 60.0
private const val CARD_PADDING = 6.0
private const val CARD_GAP = 4.0
private const val RESULT_SIZE = 15.0
private const val MEANING_SIZE = 12.0
private const val REPLY_COUNT = 3

/** Draws reply suggestions, a rewrite or the translation of a copied message. */
internal fun Painter.drawAssistPanel(frame: Rect) {
    val assist = session.assist
    val isWriteTools = session.panel == Panel.WRITE_TOOLS
    val header = frame.takeTop(
        if (isWriteTools) {
            TOUCH_TARGET
        } else if (assist.copiedText ==
            null
        ) {
            CARD_GAP
        } else {
            HEADER_HEIGHT
        },
    )
    if (isWriteTools) {
        drawPillRow(
            "styles",
            WRITE_STYLES.map {
                Pill(it, settings.getString(it), isSelected = it == assist.style) { assist.rewriteDraft(it) }
            },
            header,
        )
    }
    assist.copiedText?.let {
        drawHint(
            "clipboard",
            settings.getString("copied", it.replace('\n', ' ')),
            header.inset(GUTTER, 0.0).trim(bottom = 4.0),
        )
    }

    val content = frame.trim(GUTTER, header.height, GUTTER, TOUCH_TARGET)
    val notice = assist.notice
    when {
        notice != null -> drawNotice(notice, content.takeTop(NOTICE_HEIGHT)) {
            if (isWriteTools) assist.rewriteDraft(assist.style) else session.showPanel(session.panel)
        }

        assist.isLoading -> drawSkeleton(content)

        assist.results.isEmpty() -> drawStaticText(
            "hint",
            settings.getString("chooseWriteTool"),
            content.inset(24.0, 0.0),
            TextStyle(14.0, palette.textSecondary, maxLineCount = 3),
        )

        else -> drawResults(content)
    }
    drawAssistFooter(drawPanelFooter(frame))
}

private fun Painter.drawAssistFooter(frame: Rect) {
    val state = settings.state ?: return
    val timeMs = session.eventLoop.timeMs
    if (session.panel == Panel.COPIED_TEXT) {
        val result = session.assist.results.firstOrNull() ?: return
        val copyPill = Pill("copy", settings.getString("copy"), "copy") {
            session.host.writeClipboardText(result.text)
            session.host.announce(settings.getString("copiedResult"))
            session.showPanel(Panel.KEYS)
        }
        drawTrailingPill(copyPill, frame)
    } else if (!state.isPro(timeMs)) {
        val usedCount = state.getWriteToolsUsed(timeMs)
        val text = settings.getString("writeToolUsage", "$usedCount", "${Limits.FREE_WRITE_TOOLS_PER_DAY}")
        drawStaticText(
            "usage",
            text,
            frame.takeRight(estimateTextWidth(text, 12.0) + 8),
            TextStyle(12.0, palette.textSecondary),
        )
    }
}

private fun Painter.drawSkeleton(frame: Rect) {
    val cardCount = if (session.panel == Panel.REPLIES) REPLY_COUNT else 1
    val rowHeight = minOf(NOTICE_HEIGHT, frame.height / cardCount)
    for (index in 0 until cardCount) {
        val card = frame.copy(y = frame.y + index * rowHeight, height = rowHeight - CARD_GAP)
        scene.draw(Box(card, palette.key, CARD_RADIUS, palette.border))
        scene.draw(Box(Rect(card.x + 12, card.centerY - 11, card.width * 0.62, 10.0), palette.functionKey, 5.0))
        scene.draw(Box(Rect(card.x + 12, card.centerY + 4, card.width * 0.4, 7.0), palette.functionKey, 3.5))
    }
    scene.add(Control("loading", settings.getString("loading"), frame))
}

private fun Painter.drawResults(frame: Rect) {
    val results = session.assist.results
    val canApply = session.panel != Panel.COPIED_TEXT
    val textWidth = frame.width - 12 - if (canApply) TOUCH_TARGET else 12.0
    val textSize = if (canApply) RESULT_SIZE else 18.0
    fun getTextHeight(text: String?, size: Double) =
        text?.let { estimateLineCount(it, size, textWidth) * size * LINE_HEIGHT_RATIO } ?: 0.0
    val minHeight = minOf(NOTICE_HEIGHT, frame.height / results.size).coerceAtLeast(TOUCH_TARGET + CARD_GAP)
    val heights = results.map {
        maxOf(
            minHeight,
            getTextHeight(it.text, textSize) + getTextHeight(it.meaning, MEANING_SIZE) + 2 * CARD_PADDING + CARD_GAP,
        )
    }

    drawScrollArea(ScrollArea("results", frame, heights.sum())) { content ->
        results.forEachIndexed { index, result ->
            val id = "result:$index"
            val card = content.copy(y = content.y + heights.take(index).sum(), height = heights[index] - CARD_GAP)
            scene.draw(
                Box(card, if (scene.isPressed(id)) palette.pressedKey else palette.key, CARD_RADIUS, palette.border),
            )
            val textHeight = getTextHeight(result.text, textSize)
            val meaningHeight = getTextHeight(result.meaning, MEANING_SIZE)
            val textFrame = Rect(card.x + 12, card.centerY - (textHeight + meaningHeight) / 2, textWidth, textHeight)
            drawText(
                result.text,
                textFrame,
                TextStyle(
                    textSize,
                    palette.text,
                    isBold = true,
                    isCentered = false,
                    maxLineCount = estimateLineCount(result.text, textSize, textWidth),
                ),
            )
            result.meaning?.let {
                val style =
                    TextStyle(
                        MEANING_SIZE,
                        palette.textSecondary,
                        isCentered = false,
                        maxLineCount = estimateLineCount(it, MEANING_SIZE, textWidth),
                    )
                drawText(it, textFrame.copy(y = textFrame.bottom, height = meaningHeight), style)
            }
            if (!canApply) return@forEachIndexed scene.add(Control(id, result.text, card))
            scene.drawIcon("insert", card.takeRight(TOUCH_TARGET).centerSquare(18.0), palette.primary)
            val label = settings.getString(
                if (session.panel ==
                    Panel.REPLIES
                ) {
                    "insert"
                } else {
                    "replaceWith"
                },
                listOfNotNull(result.text, result.meaning).joinToString(" – "),
            )
            scene.add(Control(id, label, card) { session.assist.apply(result) })
        }
    }
}
