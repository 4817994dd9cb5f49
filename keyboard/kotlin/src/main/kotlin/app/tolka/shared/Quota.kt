package app.tolka.shared

import java.text.SimpleDateFormat
import java.util.Date
import java.util.Locale
import java.util.TimeZone

/** One user's usage on the UTC `day`, written as yyyy-MM-dd. */
data class Quota(val day: String, val translationsUsed: Int, val writeToolsUsed: Int) {
    /** Usage only grows within a day, so the later day or the higher count is the newer value. */
    fun mergeWith(other: Quota?): Quota = when {
        other == null || other.day < day -> this
        other.day > day -> other
        else -> Quota(day, maxOf(translationsUsed, other.translationsUsed), maxOf(writeToolsUsed, other.writeToolsUsed))
    }
}

/** Returns the UTC day of `timeMs` as yyyy-MM-dd. */
fun getDayKey(timeMs: Long): String =
    SimpleDateFormat("yyyy-MM-dd", Locale.US).apply { timeZone = TimeZone.getTimeZone("UTC") }.format(Date(timeMs))
