package app.tolka.keyboard

import app.tolka.keyboard.input.InputEvent
import app.tolka.keyboard.layout.KeyFunction
import app.tolka.keyboard.render.AccessibilityNode
import app.tolka.keyboard.render.Control
import app.tolka.keyboard.render.NodeRole

private class CustomAction(val label: String, val perform: () -> Unit)

internal fun createAccessibilityNode(control: Control, session: Session) = AccessibilityNode(
    id = control.id,
    label = control.label,
    frame = control.frame,
    role = when {
        control.key != null -> NodeRole.KEY
        control.onTap != null -> NodeRole.BUTTON
        else -> NodeRole.TEXT
    },
    isSelected = control.isSelected,
    actions = getCustomActions(control, session).map { it.label },
)

internal fun activateControl(control: Control, actionIndex: Int?, session: Session) {
    if (actionIndex != null) {
        getCustomActions(control, session).getOrNull(actionIndex)?.perform?.invoke()
        return
    }
    val key = control.key ?: return session.tapButton(control)
    session.keyHandler.playFeedback(key)
    session.keyHandler.pressKey(key)
    session.editor.shift.release()
}

/** Stands in for the gestures that a screen reader takes over: long presses, flicks, drags and scrolling. */
private fun getCustomActions(control: Control, session: Session): List<CustomAction> {
    val actions = mutableListOf<CustomAction>()
    fun addAction(stringKey: String, perform: () -> Unit) =
        actions.add(CustomAction(session.settings.getString(stringKey), perform))

    control.key?.let { key ->
        (key.alternates + key.flicks).mapTo(actions) {
            CustomAction(session.editor.applyShift(it)) { session.keyHandler.typeChoice(key, it) }
        }
    }
    when (control.key?.function) {
        KeyFunction.GLOBE -> addAction("layouts") { session.showPanel(Panel.LAYOUTS) }

        KeyFunction.SHIFT -> addAction("capsLock") { session.editor.shift.toggleLock() }

        KeyFunction.SPACE -> {
            addAction("cursorLeft") { session.editor.send(InputEvent.MoveCursor(-1)) }
            addAction("cursorRight") { session.editor.send(InputEvent.MoveCursor(1)) }
        }

        else -> Unit
    }
    control.scrollArea?.takeIf { it.maxOffset > 0 }?.let { area ->
        addAction("scrollForward") { session.scroller.scroll(area, area.visibleLength) }
        addAction("scrollBackward") { session.scroller.scroll(area, -area.visibleLength) }
    }
    return actions
}
