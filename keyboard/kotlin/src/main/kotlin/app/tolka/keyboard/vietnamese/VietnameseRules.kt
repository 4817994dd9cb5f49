package app.tolka.keyboard.vietnamese

import app.tolka.keyboard.storage.DataFiles
import app.tolka.keyboard.storage.readText
import com.google.gson.Gson

/**
 * The keys of Telex or VNI.
 *
 * @property markKeys the marked letters that each key can produce from their base letters.
 * @property standaloneKeys the letter that a mark key inserts when it has nothing to mark.
 */
internal class KeyScheme(
    val toneKeys: Map<Char, String>,
    val toneRemovalKey: Char,
    val markKeys: Map<Char, String>,
    val standaloneKeys: Map<Char, Char>,
) {
    fun isModifier(key: Char): Boolean = key in toneKeys || key in markKeys || key == toneRemovalKey
}

/**
 * vietnamese.json. Onsets and rimes are space-separated.
 *
 * @property frontOnsets spellings that occur only before [frontVowels]; [backOnsets] never do.
 * @property stopTones the only tones of a syllable that ends in one of [stopFinals].
 * @property openGlideRimes the rimes on which modern and traditional tone placement differ.
 * @property toneMarks the combining mark of each tone.
 */
internal class VietnameseRules(
    val onsets: String,
    val rimes: List<String>,
    val vowels: String,
    val baseLetters: Map<Char, Char>,
    val frontVowels: String,
    val frontOnsets: List<String>,
    val backOnsets: List<String>,
    val stopFinals: List<String>,
    val stopTones: List<String>,
    val openGlideRimes: List<String>,
    val toneMarks: Map<String, Char>,
    val telex: KeyScheme,
    val vni: KeyScheme,
) {
    fun getBaseLetter(letter: Char): Char = baseLetters[letter] ?: letter

    companion object {
        fun load(dataFiles: DataFiles): VietnameseRules =
            Gson().fromJson(dataFiles.readText("vietnamese.json"), VietnameseRules::class.java)
    }
}
