package app.tolka.keyboard.translation

import app.tolka.shared.ApiError

/** Why there is no result. [id] is the key of its message. */
internal enum class Notice(val id: String, val icon: String = "info", val canRetry: Boolean = false) {
    PRIVATE_FIELD("privateField", "lock"),
    NO_FULL_ACCESS("noFullAccess", "lock"),
    SETUP_REQUIRED("setupRequired"),
    OFFLINE("offline", "offline"),
    LIMIT_REACHED("limitReached"),
    RATE_LIMITED("rateLimited", "clock", canRetry = true),
    TIMEOUT("timeout", "clock", canRetry = true),
    FAILED("failed", canRetry = true),
    WRITE_FAILED("writeFailed", canRetry = true),
    SAME_LANGUAGE("sameLanguage"),
    UNSUPPORTED_LANGUAGE("unsupportedLanguage"),
    TOO_LONG("tooLong"),
    EMPTY_CLIPBOARD("emptyClipboard", "clipboard", canRetry = true),
    EMPTY_FIELD("emptyField"),
}

internal fun getNotice(error: ApiError, fallback: Notice = Notice.FAILED): Notice = when (error) {
    ApiError.OFFLINE -> Notice.OFFLINE
    ApiError.TIMEOUT -> Notice.TIMEOUT
    ApiError.SIGNED_OUT -> Notice.SETUP_REQUIRED
    ApiError.QUOTA_EXCEEDED -> Notice.LIMIT_REACHED
    ApiError.RATE_LIMITED -> Notice.RATE_LIMITED
    ApiError.SAME_LANGUAGE -> Notice.SAME_LANGUAGE
    ApiError.TEXT_TOO_LONG -> Notice.TOO_LONG
    ApiError.UNSUPPORTED_LANGUAGE -> Notice.UNSUPPORTED_LANGUAGE
    else -> fallback
}
