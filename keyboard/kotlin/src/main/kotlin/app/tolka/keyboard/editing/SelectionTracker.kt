package app.tolka.keyboard.editing

private const val MAX_EXPECTED_COUNT = 64

/** Predicts an Android field's selection, because the app may report an edit after later ones have been sent. */
class SelectionTracker(initialStart: Int, initialEnd: Int) {
    /** Negative while the app has reported no position. */
    var start = minOf(initialStart, initialEnd)
        private set
    var end = maxOf(initialStart, initialEnd)
        private set

    /** The cursor positions before and after the keyboard's own edits, until the app confirms the latest. */
    private val expectedPositions = ArrayDeque<Int>()
    private var deferredPosition: Int? = null

    /** Call before sending the edit, which an app in the keyboard's own process may report synchronously. */
    fun expectCursor(position: Int) {
        if (start < 0) return
        if (expectedPositions.isEmpty()) expectedPositions.addLast(start)
        start = maxOf(0, position)
        end = start
        deferredPosition = null
        expectedPositions.addLast(start)
        if (expectedPositions.size > MAX_EXPECTED_COUNT) expectedPositions.removeAt(0)
    }

    /** Returns false, and defers the report, when it seems to precede the keyboard's latest edit. */
    fun update(reportedStart: Int, reportedEnd: Int): Boolean {
        val isStale = reportedStart == reportedEnd && reportedStart != start && reportedStart in expectedPositions
        if (isStale) deferredPosition = reportedStart else acceptReport(reportedStart, reportedEnd)
        return !isStale
    }

    /** Call when no report has followed a deferred one: the app rejected or changed the latest edit. */
    fun acceptDeferredReport() {
        deferredPosition?.let { acceptReport(it, it) }
    }

    private fun acceptReport(reportedStart: Int, reportedEnd: Int) {
        expectedPositions.clear()
        deferredPosition = null
        start = minOf(reportedStart, reportedEnd)
        end = maxOf(reportedStart, reportedEnd)
    }
}
