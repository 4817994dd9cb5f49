package app.tolka.keyboard.translation

import app.tolka.keyboard.EventLoop
import app.tolka.keyboard.KeyboardHost
import app.tolka.keyboard.Settings
import app.tolka.shared.AUTO_LANGUAGE
import app.tolka.shared.ApiResult
import app.tolka.shared.Cancellable
import app.tolka.shared.InboxRow
import app.tolka.shared.Quota
import app.tolka.shared.TolkaApi
import app.tolka.shared.TranslateRequest
import app.tolka.shared.TranslateResponse
import app.tolka.shared.WriteRequest
import app.tolka.shared.WriteResponse

/** The only path to the server. It makes no request while [blockingNotice] is set. */
internal class Gateway(
    private val api: TolkaApi,
    private val settings: Settings,
    private val eventLoop: EventLoop,
    private val host: KeyboardHost,
) {
    var isOnline = true

    /** False while the keyboard is hidden or a private field has the focus. */
    var canSend = false

    val blockingNotice: Notice?
        get() = when {
            !canSend -> Notice.PRIVATE_FIELD
            !host.hasFullAccess -> Notice.NO_FULL_ACCESS
            settings.state == null -> Notice.SETUP_REQUIRED
            !isOnline -> Notice.OFFLINE
            else -> null
        }

    val translationNotice: Notice? get() = blockingNotice
        ?: Notice.LIMIT_REACHED.takeIf { !settings.hasTranslationsLeft }

    fun translate(query: Query, isPreview: Boolean, callback: (ApiResult<TranslateResponse>) -> Unit): Cancellable? =
        send(callback) {
            val request = TranslateRequest(
                text = query.text,
                sourceLang = query.sourceLang,
                targetLang = query.targetLang,
                kind = TRANSLATION_KIND,
                glossary = settings.glossary.findMatchingEntries(query.text, query.targetLang),
                isPreview = isPreview,
                canStoreText = settings.canStoreText && !isPreview,
            )
            api.translate(request, it)
        }

    fun commitPreview(previewId: String, callback: (ApiResult<Quota>) -> Unit): Cancellable? = send(callback) {
        api.commitPreview(previewId, it)
    }

    /** [tone] is required by the mode "tone" only. */
    fun rewrite(text: String, mode: String, tone: String?, callback: (ApiResult<WriteResponse>) -> Unit): Cancellable? =
        send(callback) {
            val terms = settings.glossaryTerms.filter { term -> text.lowercase().contains(term.lowercase()) }
            val request =
                WriteRequest(mode, text, AUTO_LANGUAGE, tone, terms, settings.nativeLang, settings.canStoreText)
            api.writeTool(request, it)
        }

    /** Queues the translation for History and returns the id of its row. */
    fun addHistoryRow(query: Query, response: TranslateResponse): String {
        val row = InboxRow(
            kind = TRANSLATION_KIND,
            sourceLang = query.sourceLang,
            detectedLang = response.detectedLang,
            targetLang = query.targetLang,
            sourceText = query.text,
            resultText = response.resultText,
            createdAtMs = eventLoop.timeMs,
        )
        settings.store.addInboxRow(row)
        return row.id
    }

    private fun <Value> send(
        callback: (ApiResult<Value>) -> Unit,
        start: ((ApiResult<Value>) -> Unit) -> Cancellable,
    ): Cancellable? {
        if (blockingNotice != null) return null
        return start(
            eventLoop.createCallback { result ->
                settings.reloadState()
                callback(result)
            },
        )
    }

    private companion object {
        const val TRANSLATION_KIND = "keyboard"
    }
}

internal data class Query(val text: String, val sourceLang: String, val targetLang: String)
