package app.tolka.keyboard.editing

private const val DOUBLE_TAP_INTERVAL_MS = 350
private const val SENTENCE_TERMINATORS = ".?!"
private const val OPENING_MARKS = "¿¡(\"“«„"
internal const val CLOSING_MARKS = ")\"”»"

internal class ShiftState {
    private var isShiftedOnce = false
    private var isHeld = false
    private var lastPressTimeMs: Long? = null
    var isLocked = false
        private set

    val isActive: Boolean get() = isShiftedOnce || isLocked || isHeld

    fun press(timeMs: Long) {
        val isDoubleTap = lastPressTimeMs?.let { timeMs - it <= DOUBLE_TAP_INTERVAL_MS } == true
        isShiftedOnce = !isActive
        lastPressTimeMs = timeMs.takeIf { !isLocked }
        isLocked = isDoubleTap && !isLocked
        isHeld = true
    }

    fun toggleLock() {
        isLocked = !isLocked
        isShiftedOnce = false
    }

    fun release() {
        isHeld = false
    }

    /** Ends a single shift after an edit, unless the next character [isCapitalExpected]. */
    fun update(isCapitalExpected: Boolean) {
        isShiftedOnce = isCapitalExpected
        lastPressTimeMs = null
    }
}

internal fun isCapitalExpected(textBeforeCursor: String, capitalization: Capitalization): Boolean {
    val text = textBeforeCursor.trimEnd { it in OPENING_MARKS }
    val isWordStart = text.isEmpty() || text.last().isWhitespace()
    return when (capitalization) {
        Capitalization.NONE -> false
        Capitalization.CHARACTERS -> true
        Capitalization.WORDS -> isWordStart
        Capitalization.SENTENCES -> isWordStart && isSentenceEnd(text.trimEnd(' '))
    }
}

private fun isSentenceEnd(text: String): Boolean {
    if (text.isEmpty() || text.last() == '\n') return true
    val word = text.takeLastWhile { !it.isWhitespace() }.trimEnd { it in CLOSING_MARKS }
    val isAbbreviation = word.endsWith('.') && word.dropLast(2).endsWith('.')
    return word.isNotEmpty() && word.last() in SENTENCE_TERMINATORS && !isAbbreviation
}
