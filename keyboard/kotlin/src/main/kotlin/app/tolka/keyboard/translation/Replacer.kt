package app.tolka.keyboard.translation

import app.tolka.keyboard.editing.Editor
import app.tolka.keyboard.input.TextEdit

/** Replaces text in the field, and restores it on Undo as long as nothing else has changed. */
internal class Replacer(private val editor: Editor) {
    private class Replacement(
        val edit: TextEdit,
        val previousDraftLength: Int?,
        val revision: Int,
        val onUndo: () -> Unit,
    )

    private val buffer = editor.buffer
    private var replacement: Replacement? = null

    /** The inserted text, while it can be undone. */
    val undoableText: String?
        get() = replacement?.takeIf {
            it.revision == buffer.revision
        }?.edit?.insertedText?.takeIf(buffer.text::endsWith)

    /**
     * Returns false when the field no longer holds the deleted text. [isTranslated] keeps the result out of later
     * previews.
     */
    fun replace(edit: TextEdit, isTranslated: Boolean, onUndo: () -> Unit = {}): Boolean {
        val previousDraftLength = buffer.draftLength
        if (!editor.replace(edit)) return false
        if (isTranslated) buffer.draftLength = 0
        replacement = Replacement(edit, previousDraftLength, buffer.revision, onUndo)
        return true
    }

    fun undo() {
        val undone = replacement ?: return
        replacement = null
        if (!editor.replace(TextEdit(undone.edit.insertedText, undone.edit.deletedText))) return
        buffer.draftLength = undone.previousDraftLength
        undone.onUndo()
    }
}
