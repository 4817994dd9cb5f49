package app.tolka.keyboard.translation

import app.tolka.keyboard.Panel
import app.tolka.keyboard.Session
import app.tolka.shared.AUTO_LANGUAGE
import app.tolka.shared.ApiResult
import app.tolka.shared.Cancellable
import app.tolka.shared.Limits

internal const val POLISH_STYLE = "polish"

/** Polish, then the server's tones. Each is also the key of its label. */
internal val WRITE_STYLES = listOf(POLISH_STYLE, "formal", "friendly", "concise", "confident", "apologetic")

/** [meaning] is [text] in the user's own language, where that differs. */
internal class AssistResult(val text: String, val meaning: String? = null)

/**
 * The requests that the user makes with a tap: replies to a copied message, its translation, and rewrites of the field.
 */
internal class AssistController(private val session: Session) {
    private val settings = session.settings
    private val gateway = session.gateway
    private var request: Cancellable? = null
    private var draft: Draft? = null

    var copiedText: String? = null
        private set
    var style: String? = null
        private set
    var notice: Notice? = null
        private set
    var results = emptyList<AssistResult>()
        private set
    val isLoading: Boolean get() = request != null

    fun clear() {
        request?.cancel()
        request = null
        draft = null
        copiedText = null
        style = null
        notice = null
        results = emptyList()
    }

    fun translateCopiedText() {
        val text = readCopiedText(gateway.translationNotice) ?: return
        val query = Query(text, AUTO_LANGUAGE, settings.nativeLang)
        request = gateway.translate(query, isPreview = false) { result ->
            finish(result, Notice.FAILED) { response ->
                gateway.addHistoryRow(query, response)
                listOf(AssistResult(response.resultText))
            }
        }
    }

    fun requestReplies() {
        requestWriteTool(readCopiedText(getWriteToolNotice()) ?: return, "reply")
    }

    /** Reads the field's text. Nothing is sent until a [style] is chosen. */
    fun rewriteDraft(style: String?) {
        clear()
        this.style = style
        val buffer = session.editor.buffer
        draft = if (buffer.hasSelection) null else findDraft(buffer.text, buffer.restOfLine)
        notice =
            getWriteToolNotice() ?: Notice.EMPTY_FIELD.takeIf { draft == null }
                ?: Notice.TOO_LONG.takeIf { draft?.isTooLong == true }
        val text = draft?.text
        if (notice != null || style == null || text == null) return
        if (style == POLISH_STYLE) requestWriteTool(text, style) else requestWriteTool(text, "tone", style)
    }

    /** Replaces the draft with a rewrite, or inserts a reply at the cursor. */
    fun apply(result: AssistResult) {
        val buffer = session.editor.buffer
        val needsSpace = draft == null && buffer.text.lastOrNull()?.isWhitespace() == false
        val text = if (needsSpace) " ${result.text}" else result.text
        session.replacer.replace(draft ?: Draft(), text, isTranslated = draft == null || buffer.draftLength == 0)
        session.showPanel(Panel.KEYS)
    }

    fun copy(result: AssistResult) {
        session.host.writeClipboardText(result.text)
        session.host.announce(settings.getString("copiedResult"))
        session.showPanel(Panel.KEYS)
    }

    fun retry() = if (session.panel == Panel.WRITE_TOOLS) rewriteDraft(style) else session.showPanel(session.panel)

    private fun getWriteToolNotice(): Notice? = gateway.blockingNotice
        ?: Notice.LIMIT_REACHED.takeIf { settings.state?.hasWriteToolsLeft(session.eventLoop.timeMs) == false }

    /** Returns null after setting [notice]. The clipboard is not read when [blockingNotice] is set. */
    private fun readCopiedText(blockingNotice: Notice?): String? {
        clear()
        notice = blockingNotice
        if (notice != null) return null
        val text = session.host.readClipboardText().orEmpty().trim()
        notice =
            Notice.EMPTY_CLIPBOARD.takeIf { text.isEmpty() }
                ?: Notice.TOO_LONG.takeIf { exceedsLength(text, Limits.MAX_TEXT_LENGTH) }
        copiedText = text.takeIf { notice == null }
        return copiedText
    }

    private fun requestWriteTool(text: String, mode: String, tone: String? = null) {
        request = gateway.rewrite(text, mode, tone) { result ->
            finish(result, Notice.WRITE_FAILED) { response ->
                response.outputs.mapIndexed { index, output ->
                    AssistResult(output, response.outputTranslations?.getOrNull(index))
                }
            }
        }
    }

    private fun <Value> finish(
        result: ApiResult<Value>,
        fallback: Notice,
        createResults: (Value) -> List<AssistResult>,
    ) {
        request = null
        when (result) {
            is ApiResult.Failure -> notice = getNotice(result.error, fallback)
            is ApiResult.Success -> results = createResults(result.value)
        }
        session.host.announce(notice?.let { settings.getString(it.id) } ?: results.joinToString("\n") { it.text })
    }
}
