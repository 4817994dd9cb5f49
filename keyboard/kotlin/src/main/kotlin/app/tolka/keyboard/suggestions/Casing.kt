package app.tolka.keyboard.suggestions

import java.util.Locale

/** Case conversion by the rules of one language, such as the Turkish dotted and dotless i. */
internal class Casing(languageCode: String) {
    private val locale = Locale.forLanguageTag(languageCode)

    fun toLowerCase(text: String): String = text.lowercase(locale)

    fun capitalize(text: String): String = text.take(1).uppercase(locale) + text.drop(1)

    fun hasCapital(text: String): Boolean = toLowerCase(text) != text

    /** Returns [word] in capitals or capitalized when [typedWord] is, and otherwise as the dictionary spells it. */
    fun matchCase(word: String, typedWord: String): String = when {
        !hasCapital(typedWord.take(1)) -> word
        typedWord.length > 1 && typedWord.uppercase(locale) == typedWord -> word.uppercase(locale)
        hasCapital(word) -> word
        else -> capitalize(word)
    }
}
