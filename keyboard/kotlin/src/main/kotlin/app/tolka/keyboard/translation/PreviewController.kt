package app.tolka.keyboard.translation

import app.tolka.keyboard.Session
import app.tolka.keyboard.Timer
import app.tolka.shared.AUTO_LANGUAGE
import app.tolka.shared.ApiResult
import app.tolka.shared.Cancellable
import app.tolka.shared.TranslateResponse

private const val DEBOUNCE_DELAY_MS = 600L

internal class Preview(val query: Query, val response: TranslateResponse) {
    /** Null while it has not arrived. */
    var backTranslation: ApiResult<TranslateResponse>? = null
}

/** The translation strip: previews the draft after a pause in typing, and replaces the draft with its preview. */
internal class PreviewController(private val session: Session) {
    private val settings = session.settings
    private val gateway = session.gateway
    private var draft: Draft? = null
    private var failure: Notice? = null
    private var timer: Timer? = null
    private var request: Cancellable? = null

    /** What the field asks for now, or null when nothing may be sent. */
    var query: Query? = null
        private set

    /** The latest result, which may be for an earlier [query]. */
    var preview: Preview? = null
        private set

    val currentPreview: Preview? get() = preview?.takeIf { it.query == query }
    val notice: Notice? get() = gateway.translationNotice ?: Notice.TOO_LONG.takeIf { draft?.isTooLong == true }
        ?: failure

    /** The layout's language, unless the user is likely to be typing another one on it. */
    val sourceLang: String
        get() {
            val languageCode = session.layouts.layout.languageCode
            val isUncertain =
                languageCode == settings.targetLang || session.layouts.usesLatin ||
                    (languageCode == "en" && settings.nativeLang != "en")
            return if (isUncertain) AUTO_LANGUAGE else languageCode
        }

    /** Called after every event. */
    fun update() {
        val buffer = session.editor.buffer
        val isEnabled = settings.prefs.translateOn && gateway.translationNotice == null && !buffer.hasSelection
        val untranslatedText = buffer.text.takeLast(buffer.draftLength ?: buffer.text.length)
        draft = if (isEnabled) findDraft(untranslatedText, buffer.restOfLine) else null
        if (draft == null && session.replacer.undoableText == null) preview = null
        val isComposing = session.editor.composition.needsConfirmation
        val readyDraft = draft?.takeIf { !it.isTooLong && !isComposing }
        val nextQuery = readyDraft?.let { Query(it.text, sourceLang, settings.targetLang) }
        if (nextQuery == query) return
        query = nextQuery
        restart(DEBOUNCE_DELAY_MS)
    }

    fun retry() = restart(0)

    fun toggleBackTranslation() {
        settings.updatePrefs { it.copy(isBackTranslationEnabled = !it.isBackTranslationEnabled) }
        if (currentPreview != null) restart(0)
    }

    fun replace() {
        val preview = currentPreview ?: return
        val draft = draft ?: return
        var rowId = ""
        val onUndo = { settings.store.removeInboxRow(rowId) }
        if (!session.replacer.replace(draft, preview.response.resultText, isTranslated = true, onUndo)) return
        rowId = gateway.addHistoryRow(preview.query, preview.response)
        preview.response.previewId?.let(session.commitQueue::add)
        session.host.announce(settings.getString("replaced"))
    }

    private fun restart(delayMs: Long) {
        timer?.cancel()
        request?.cancel()
        failure = null
        val query = query ?: return
        timer =
            session.eventLoop.schedule(delayMs) {
                currentPreview?.let(::requestBackTranslation) ?: requestPreview(query)
            }
    }

    private fun requestPreview(query: Query) {
        request = gateway.translate(query, isPreview = true) { result ->
            when (result) {
                is ApiResult.Failure -> failure = getNotice(result.error)
                is ApiResult.Success -> preview = Preview(query, result.value).also(::requestBackTranslation)
            }
            session.host.announce(failure?.let { settings.getString(it.id) } ?: preview?.response?.resultText.orEmpty())
        }
    }

    private fun requestBackTranslation(preview: Preview) {
        if (!settings.prefs.isBackTranslationEnabled || preview.backTranslation is ApiResult.Success) return
        val writerLang =
            preview.query.sourceLang.takeIf { it != AUTO_LANGUAGE } ?: preview.response.detectedLang
                ?: settings.nativeLang
        val backQuery = Query(preview.response.resultText, preview.query.targetLang, writerLang)
        request = gateway.translate(backQuery, isPreview = true) { preview.backTranslation = it }
    }
}
