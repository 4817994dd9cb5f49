package app.tolka.keyboard.suggestions

internal const val APOSTROPHE = '\''

private val VARIATION_SELECTORS = '\uFE00'..'\uFE0F'

internal fun isWordCharacter(character: Char): Boolean {
    val isMark = character.category == CharCategory.NON_SPACING_MARK && character !in VARIATION_SELECTORS
    return character.isLetter() || character == APOSTROPHE || isMark
}

/**
 * The word that ends at the cursor, and what precedes it.
 *
 * @property word empty when the cursor does not follow a letter.
 * @property previousWord empty unless exactly one space separates it from [word].
 * @property prefix the text between the last whitespace and [word], such as `@` or `https://`.
 */
internal data class WordToken(
    val word: String,
    val previousWord: String,
    val prefix: String,
    val isSentenceStart: Boolean,
) {
    /** False inside a URL, address, handle, hashtag or code, where nothing is suggested, corrected or learned. */
    val isProse: Boolean
        get() = word.length <= MAX_WORD_LENGTH && prefix.none { it in IDENTIFIER_CHARACTERS }

    companion object {
        private const val MAX_WORD_LENGTH = 32
        private const val IDENTIFIER_CHARACTERS = "@#/\\_.:=&0123456789"
        private const val SENTENCE_TERMINATORS = ".!?؟\n"

        /** A leading apostrophe, or one of [elisions] with its apostrophe, belongs to the prefix. */
        fun parse(text: String, elisions: List<String>): WordToken {
            val run = text.takeLastWhile(::isWordCharacter).trimStart(APOSTROPHE)
            val isElided = run.substringBefore(APOSTROPHE, "").lowercase() in elisions
            val word = if (isElided) run.substringAfter(APOSTROPHE) else run
            val prefix = text.dropLast(word.length).takeLastWhile { !it.isWhitespace() }
            val precedingText = text.dropLast(prefix.length + word.length)
            val lastCharacter = precedingText.trimEnd(' ').lastOrNull()
            val followsSpace = prefix.isEmpty() && precedingText.endsWith(' ')
            return WordToken(
                word = word,
                previousWord = if (followsSpace) precedingText.dropLast(1).takeLastWhile(::isWordCharacter) else "",
                prefix = prefix,
                isSentenceStart = !isElided && (lastCharacter == null || lastCharacter in SENTENCE_TERMINATORS),
            )
        }
    }
}
