package app.tolka.keyboard.japanese

import app.tolka.keyboard.storage.DataFiles

internal fun isHiragana(character: Char): Boolean = character in 'ぁ'..'ゖ'

internal fun isKanji(character: Char): Boolean = character in '\u4e00'..'\u9fff'

internal fun convertToKatakana(text: String): String =
    text.map { if (isHiragana(it)) it + ('ァ' - 'ぁ') else it }.joinToString("")

/** Returns [reading] as Hepburn spelling means it: the nn of konnichiha is ん and the consonant of に. */
internal fun restoreDoubledN(reading: String): String = reading.mapIndexed { index, kana ->
    val vowelIndex = if (reading.getOrNull(index - 1) == 'ん') "あいうえお".indexOf(kana) else -1
    "なにぬねの".getOrElse(vowelIndex) { kana }
}.joinToString("")

/** The forms through which the voicing and small-kana key steps. */
internal class KanaCycles(dataFiles: DataFiles) {
    private val cycles = dataFiles.readJapaneseTable("kanaCycles.json").asJsonArray.map { it.asString }

    /** Returns the form after [kana], or [kana] itself when it has no other. */
    fun getNextForm(kana: Char): Char {
        val cycle = cycles.firstOrNull { kana in it } ?: return kana
        return cycle[(cycle.indexOf(kana) + 1) % cycle.length]
    }
}
