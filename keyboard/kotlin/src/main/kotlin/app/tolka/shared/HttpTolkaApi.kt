package app.tolka.shared

import java.util.concurrent.Executor
import java.util.concurrent.Executors
import java.util.concurrent.atomic.AtomicBoolean

/** Calls the server on background threads and runs each callback on `callbackExecutor`. */
class HttpTolkaApi(
    store: SharedStore,
    private val callbackExecutor: Executor,
    transport: HttpTransport = UrlConnectionTransport(),
    getTimeMs: () -> Long = System::currentTimeMillis,
) : TolkaApi {
    private class CommitResponse(val quota: Quota?)

    private val client = CallableClient(store, transport, getTimeMs)
    private val requestExecutor = Executors.newCachedThreadPool { task -> Thread(task).apply { isDaemon = true } }

    override fun translate(request: TranslateRequest, callback: (ApiResult<TranslateResponse>) -> Unit) =
        start(callback) { client.call("translate", request, TranslateResponse::class.java) }

    override fun commitPreview(previewId: String, callback: (ApiResult<Quota>) -> Unit) = start(callback) {
        when (val result = client.call("commitPreview", mapOf("previewId" to previewId), CommitResponse::class.java)) {
            is ApiResult.Failure -> result

            is ApiResult.Success ->
                result.value.quota?.let { ApiResult.Success(it) } ?: ApiResult.Failure(ApiError.UNAVAILABLE)
        }
    }

    override fun writeTool(request: WriteRequest, callback: (ApiResult<WriteResponse>) -> Unit) =
        start(callback) { client.call("writeTool", request, WriteResponse::class.java) }

    private fun <T> start(callback: (ApiResult<T>) -> Unit, call: () -> ApiResult<T>): Cancellable {
        val isCancelled = AtomicBoolean(false)
        requestExecutor.execute {
            val result = call()
            callbackExecutor.execute { if (!isCancelled.get()) callback(result) }
        }
        return Cancellable { isCancelled.set(true) }
    }
}
