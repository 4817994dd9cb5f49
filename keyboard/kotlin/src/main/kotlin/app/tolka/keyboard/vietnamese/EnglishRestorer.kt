package app.tolka.keyboard.vietnamese

import app.tolka.keyboard.storage.DataFiles
import app.tolka.keyboard.suggestions.Vocabulary
import app.tolka.keyboard.suggestions.WordDictionary

/** Finds the finished words whose keys are English or a word of the user's. A syllable beats English: `best` is bét. */
internal class EnglishRestorer(
    dataFiles: DataFiles,
    private val orthography: Orthography,
    private val vocabulary: Vocabulary,
) {
    private val english = WordDictionary(dataFiles, "en")

    fun isEnglish(text: String): Boolean = findCost(text) != null

    fun isBlocked(text: String): Boolean = english.isBlocked(text.lowercase())

    /** Whether the keys of [word] should replace [text], its composed form. */
    fun shouldRestore(word: ComposingWord, text: String): Boolean {
        val isLetterName = word.literalText == null && word.syllable.letters.length == 1
        if (word.keys == text || isLetterName) return false
        if (vocabulary.isKnown(word.keys) && !vocabulary.isKnown(text)) return true
        val cost = findCost(word.keys)
        if (cost == null || isVietnamese(word, text)) return false
        // After an undo both spellings may be English: `off` is also the way to type "of", which is far more common.
        return findCost(text)?.let { cost - it < UNDO_MARGIN } ?: true
    }

    /** No Vietnamese word starts with w, so there the shortcut for ư yields to English: `was` is not ứa. */
    private fun isVietnamese(word: ComposingWord, text: String): Boolean {
        if (word.literalText != null ||
            (word.keys.startsWith("w", ignoreCase = true) && isEnglish(word.keys))
        ) {
            return false
        }
        return orthography.isValid(word.syllable) || !orthography.hasVowel(word.syllable) || vocabulary.isKnown(text)
    }

    private fun findCost(text: String): Int? {
        val lowerCaseText = text.lowercase()
        if (isBlocked(text)) return WordDictionary.MAX_WORD_COST
        return english.findCost(lowerCaseText) ?: english.findCost(vocabulary.casing.capitalize(lowerCaseText))
    }

    private companion object {
        const val UNDO_MARGIN = 20
    }
}
