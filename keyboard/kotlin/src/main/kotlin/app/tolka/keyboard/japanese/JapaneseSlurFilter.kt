package app.tolka.keyboard.japanese

import app.tolka.keyboard.storage.DataFiles

/** The dictionary holds no slur, but adjacent words and the kana forms can still spell one. */
internal class JapaneseSlurFilter(dataFiles: DataFiles) {
    private val json = dataFiles.readJapaneseTable("slurs.json").asJsonObject
    private val substrings = json["substrings"].asJsonArray.map { it.asString }

    /** Slurs that are also part of harmless words. */
    private val words = json["words"].asJsonArray.map { it.asString }.toSet()

    fun containsSlur(conversion: Conversion): Boolean = conversion.text in words ||
        conversion.words.any { it.text in words } ||
        substrings.any { it in conversion.text }
}
