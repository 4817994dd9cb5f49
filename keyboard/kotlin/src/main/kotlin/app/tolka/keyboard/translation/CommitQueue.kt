package app.tolka.keyboard.translation

import app.tolka.keyboard.EventLoop
import app.tolka.keyboard.Timer
import app.tolka.keyboard.storage.writeIfPossible
import app.tolka.shared.ApiError
import app.tolka.shared.ApiResult
import app.tolka.shared.Cancellable
import app.tolka.shared.DocumentStore

private const val DOCUMENT_NAME = "pending-previews-v1"
private const val RETRY_DELAY_MS = 30_000L

/** Counts inserted previews. Their ids are stored one a line until the server has accepted them. */
internal class CommitQueue(
    private val documents: DocumentStore,
    private val gateway: Gateway,
    private val eventLoop: EventLoop,
) {
    private var request: Cancellable? = null
    private var retryTimer: Timer? = null

    fun add(previewId: String) {
        writeIds((readIds() + previewId).distinct())
        flush()
    }

    fun flush() {
        if (request != null) return
        retryTimer?.cancel()
        val previewId = readIds().firstOrNull() ?: return
        request = gateway.commitPreview(previewId) { result ->
            request = null
            if (result is ApiResult.Failure && result.error != ApiError.INVALID_ARGUMENT) {
                retryTimer = eventLoop.schedule(RETRY_DELAY_MS, ::flush)
            } else {
                writeIds(readIds() - previewId)
                if (previewId !in readIds()) flush()
            }
        }
    }

    private fun readIds(): List<String> = documents.read(DOCUMENT_NAME).orEmpty().split('\n').filter { it.isNotEmpty() }

    private fun writeIds(previewIds: List<String>) =
        documents.writeIfPossible(DOCUMENT_NAME, previewIds.joinToString("\n"))
}
