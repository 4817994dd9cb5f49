package app.tolka.shared

/** The sourceLang that asks the server to detect the language. */
const val AUTO_LANGUAGE = "auto"

/** The values of functions/common/limits.js. Text lengths are Unicode code points. */
object Limits {
    const val MAX_TEXT_LENGTH = 5000
    const val MAX_PREVIEW_LENGTH = 1000
    const val FREE_TRANSLATIONS_PER_DAY = 20
    const val FREE_WRITE_TOOLS_PER_DAY = 5
    const val SERVICE_TIMEOUT_MS = 15000
}
