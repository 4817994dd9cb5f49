package app.tolka.keyboard.korean

import app.tolka.keyboard.storage.DataFiles
import app.tolka.keyboard.storage.readText
import com.google.gson.JsonParser

/** The jamo of korean/hangul.json, in the order that Unicode uses to number syllable blocks. */
internal class HangulTable(dataFiles: DataFiles) {
    private val json = JsonParser.parseString(dataFiles.readText("korean/hangul.json")).asJsonObject
    private val initials = json["initials"].asString
    private val medials = json["medials"].asString
    private val finals = json["finals"].asString
    private val compounds = json["compounds"].asJsonObject

    /** Returns the single syllable block or jamo that [keys] spell, or null when they do not fit in one. */
    fun composeBlock(keys: String): String? {
        val initial = keys.takeWhile { it !in medials }
        val medial = keys.drop(initial.length).takeWhile { it in medials }
        val final = keys.drop(initial.length + medial.length)
        if (medial.isEmpty()) return initial.singleOrNull()?.takeIf { it in initials }?.toString()
        val medialIndex = findJamoIndex(medial, medials) ?: return null
        if (initial.isEmpty()) return medials[medialIndex].toString().takeIf { final.isEmpty() }
        val initialIndex = findJamoIndex(initial, initials) ?: return null
        val finalNumber = if (final.isEmpty()) 0 else (findJamoIndex(final, finals) ?: return null) + 1
        val offset = (initialIndex * medials.length + medialIndex) * (finals.length + 1) + finalNumber
        return (FIRST_SYLLABLE + offset).toString()
    }

    private fun findJamoIndex(keys: String, alphabet: String): Int? {
        val jamo = keys.singleOrNull() ?: compounds[keys]?.asString?.single() ?: return null
        return alphabet.indexOf(jamo).takeIf { it >= 0 }
    }

    private companion object {
        const val FIRST_SYLLABLE = '가'
    }
}
