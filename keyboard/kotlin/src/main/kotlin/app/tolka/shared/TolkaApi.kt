package app.tolka.shared

/** The callables that the keyboard uses. Each callback runs at most once, and never after `cancel`. */
interface TolkaApi {
    fun translate(request: TranslateRequest, callback: (ApiResult<TranslateResponse>) -> Unit): Cancellable

    fun commitPreview(previewId: String, callback: (ApiResult<Quota>) -> Unit): Cancellable

    fun writeTool(request: WriteRequest, callback: (ApiResult<WriteResponse>) -> Unit): Cancellable
}

fun interface Cancellable {
    fun cancel()
}

sealed interface ApiResult<out T> {
    data class Success<T>(val value: T) : ApiResult<T>

    data class Failure(val error: ApiError) : ApiResult<Nothing>
}

/** The server's `details.reason`, or a failure that the client detects. */
enum class ApiError {
    OFFLINE,
    TIMEOUT,

    /** There are no credentials, or the server no longer accepts them. Only the app can sign in. */
    SIGNED_OUT,
    QUOTA_EXCEEDED,
    RATE_LIMITED,
    REFUSED,
    NO_TEXT,
    SAME_LANGUAGE,
    TEXT_TOO_LONG,
    UNSUPPORTED_LANGUAGE,
    INVALID_ARGUMENT,
    IMAGE_UNREADABLE,
    IMAGE_TOO_LARGE,

    /** Any other server failure. A retry may succeed. */
    UNAVAILABLE,
}

internal class ApiException(val error: ApiError) : Exception("the request failed with $error")
