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
        get() {
            val edit = replacement?.takeIf { it.revision == buffer.revision }?.edit
            return edit?.insertedText?.takeIf(buffer.text::endsWith)
        }

    /**
     * Returns false when the field no longer holds [draft]. [isTranslated] keeps [text] out of later previews.
     */
    fun replace(draft: Draft, text: String, isTranslated: Boolean, onUndo: () -> Unit = {}): Boolean {
        val edit = draft.createEdit(text)
        val previousDraftLength = buffer.draftLength
        if (!editor.replace(edit, draft.textAfterCursor)) return false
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
