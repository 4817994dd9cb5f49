package app.tolka.keyboard.japanese

import app.tolka.keyboard.storage.DataFiles

/** Spells kana with Latin letters. A capitalized word and an acronym stay Latin. */
internal class RomajiTable(dataFiles: DataFiles) {
    private val rules = dataFiles.readJapaneseTable("romaji.json").asJsonObject.entrySet()
        .associate { (input, output) -> input to output.asString }
    private val maxInputLength = rules.keys.maxOf { it.length }

    /** Applies the rule that matches the longest suffix of [text], to which one character was just appended. */
    fun convertSuffix(text: String): String {
        if (hasCapital(getPendingLetters(text.dropLast(1)))) return text
        for (length in minOf(maxInputLength, text.length) downTo 1) {
            val output = rules[text.takeLast(length)] ?: continue
            return text.dropLast(length) + output
        }
        return if (isLetter(text.last())) text else resolveFinalN(text.dropLast(1)) + text.last()
    }

    /** Replaces a final n, which could still have begun な, with ん. */
    fun resolveFinalN(text: String): String = if (getPendingLetters(text) == "n") text.dropLast(1) + "ん" else text

    /** Returns [text] without the consonants of an unfinished last kana, unless nothing else would remain. */
    fun getConvertibleText(text: String): String {
        val resolvedText = resolveFinalN(text)
        val letters = getPendingLetters(resolvedText)
        val isUnfinished = letters.length <= MAX_UNFINISHED_LENGTH && !hasCapital(letters)
        return if (isUnfinished) resolvedText.dropLast(letters.length).ifEmpty { text } else resolvedText
    }

    /** Returns the Latin letters at the end of [text], without a leading acronym: "d" of "LINEd". */
    private fun getPendingLetters(text: String): String {
        val letters = text.takeLastWhile(::isLetter)
        val acronym = letters.takeWhile(::isCapital)
        return if (acronym.length >= MIN_ACRONYM_LENGTH) letters.drop(acronym.length) else letters
    }

    private fun hasCapital(letters: String) = letters.any(::isCapital)

    private fun isCapital(character: Char) = character in 'A'..'Z'

    private fun isLetter(character: Char) = character in 'a'..'z' || isCapital(character)

    private companion object {
        const val MAX_UNFINISHED_LENGTH = 2
        const val MIN_ACRONYM_LENGTH = 2
    }
}
