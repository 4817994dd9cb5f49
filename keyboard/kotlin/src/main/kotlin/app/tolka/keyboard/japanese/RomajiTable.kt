package app.tolka.keyboard.japanese

import app.tolka.keyboard.storage.DataFiles

/** Spells kana with Latin letters. A run of letters that contains a capital stays Latin. */
internal class RomajiTable(dataFiles: DataFiles) {
    private val rules = dataFiles.readJapaneseTable("romaji.json").asJsonObject.entrySet()
        .associate { (input, output) -> input to output.asString }
    private val maxInputLength = rules.keys.maxOf { it.length }

    /** Applies the rule that matches the longest suffix of [text], to which one character was just appended. */
    fun convertSuffix(text: String): String {
        if (hasCapital(getTrailingLetters(text.dropLast(1)))) return text
        for (length in minOf(maxInputLength, text.length) downTo 1) {
            val output = rules[text.takeLast(length)] ?: continue
            return text.dropLast(length) + output
        }
        return if (isLetter(text.last())) text else resolveFinalN(text.dropLast(1)) + text.last()
    }

    /** Replaces a final n, which could still have begun な, with ん. */
    fun resolveFinalN(text: String): String = if (getTrailingLetters(text) == "n") text.dropLast(1) + "ん" else text

    /** Returns [text] without the consonants of an unfinished last kana, unless nothing else would remain. */
    fun getConvertibleText(text: String): String {
        val resolvedText = resolveFinalN(text)
        val letters = getTrailingLetters(resolvedText)
        val isUnfinished = letters.length <= MAX_UNFINISHED_LENGTH && !hasCapital(letters)
        return if (isUnfinished) resolvedText.dropLast(letters.length).ifEmpty { text } else resolvedText
    }

    private fun getTrailingLetters(text: String) = text.takeLastWhile(::isLetter)

    private fun hasCapital(letters: String) = letters.any { it in 'A'..'Z' }

    private fun isLetter(character: Char) = character in 'a'..'z' || character in 'A'..'Z'

    private companion object {
        const val MAX_UNFINISHED_LENGTH = 2
    }
}
