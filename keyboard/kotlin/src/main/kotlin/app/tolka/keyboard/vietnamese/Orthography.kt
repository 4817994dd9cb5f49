package app.tolka.keyboard.vietnamese

import java.text.Normalizer

/**
 * @property letters lower case, with vowel marks but without the tone.
 * @property capitalIndexes the indexes of [letters] that are written as capitals.
 */
internal data class Syllable(
    val letters: String = "",
    val capitalIndexes: Set<Int> = emptySet(),
    val tone: String? = null,
) {
    fun appendLetter(letter: Char, isCapital: Boolean) = copy(
        letters = letters + letter,
        capitalIndexes = if (isCapital) capitalIndexes + letters.length else capitalIndexes,
    )

    fun appendKey(key: Char) = appendLetter(key.lowercaseChar(), key.isUpperCase())

    fun replaceLetter(index: Int, letter: Char) =
        copy(letters = letters.replaceRange(index, index + 1, letter.toString()))
}

/** Vietnamese spelling: which syllables exist, and where their tone mark goes. */
internal class Orthography(val rules: VietnameseRules) {
    private val onsets = rules.onsets.split(' ').toSet() + ""
    private val rimes = rules.rimes.flatMap { it.split(' ') }.toSet()
    private val partialRimes = rimes.flatMap(::listPartialForms).toSet()

    fun hasVowel(syllable: Syllable): Boolean = syllable.letters.any(::isVowel)

    /** Whether more letters or marks can make [syllable] valid. Abbreviations without a vowel, such as đc, count. */
    fun isViable(syllable: Syllable): Boolean {
        val (onset, rime) = split(syllable)
        return !hasVowel(syllable) || (onset in onsets && isRimeIn(partialRimes, onset, rime))
    }

    fun isValid(syllable: Syllable): Boolean {
        val (onset, rime) = split(syllable)
        if (rime.isEmpty() || onset !in onsets || !isRimeIn(rimes, onset, rime)) return false
        val isFrontRime = rime[0] in rules.frontVowels
        val isContractedGi = onset == "g" && rime[0] == 'i'
        val onsetAgrees = isContractedGi || onset !in if (isFrontRime) rules.backOnsets else rules.frontOnsets
        return onsetAgrees && (rules.stopFinals.none(rime::endsWith) || syllable.tone in rules.stopTones)
    }

    fun render(syllable: Syllable, usesTraditionalPlacement: Boolean): String {
        val (onset, rime) = split(syllable)
        val text = StringBuilder()
        (onset + rime).forEachIndexed { index, letter ->
            text.append(if (index in syllable.capitalIndexes) letter.uppercaseChar() else letter)
        }
        if (syllable.tone != null) {
            val toneEnd = onset.length + findToneEnd(rime, usesTraditionalPlacement)
            text.insert(toneEnd, rules.toneMarks.getValue(syllable.tone))
        }
        return Normalizer.normalize(text, Normalizer.Form.NFC)
    }

    /** Returns the syllable that [word] spells, or null when it has more than one tone mark. */
    fun parse(word: String): Syllable? {
        val (toneMarks, toneless) = Normalizer.normalize(word, Normalizer.Form.NFD).partition {
            it in
                rules.toneMarks.values
        }
        if (toneMarks.length > 1) return null
        val tone = rules.toneMarks.entries.find { it.value in toneMarks }?.key
        return Normalizer.normalize(toneless, Normalizer.Form.NFC).fold(Syllable(tone = tone), Syllable::appendKey)
    }

    private fun isVowel(letter: Char) = letter in rules.vowels

    /** Returns the onset and the rime. One horn on uo stands for both once another letter follows. */
    private fun split(syllable: Syllable): Pair<String, String> {
        val letters = syllable.letters
        val hasGlideOnset =
            letters.startsWith("qu") || (letters.startsWith("gi") && letters.length > 2 && isVowel(letters[2]))
        val onset = if (hasGlideOnset) letters.take(2) else letters.takeWhile { !isVowel(it) }
        val rime = letters.drop(onset.length)
        val hasSingleHorn = rime.length > 2 && (rime.startsWith("uơ") || rime.startsWith("ưo"))
        return onset to if (hasSingleHorn) "ươ" + rime.drop(2) else rime
    }

    /** The last letter of gi and qu may double as the first letter of the rime: giếng, quỳnh. */
    private fun isRimeIn(forms: Set<String>, onset: String, rime: String) =
        rime in forms || ((onset == "gi" || onset == "qu") && onset.last() + rime in forms)

    /** Returns the length of the part of [rime] that ends with the vowel that carries the tone. */
    private fun findToneEnd(rime: String, usesTraditionalPlacement: Boolean): Int {
        val nucleus = rime.takeWhile(::isVowel)
        val markedIndex = nucleus.indexOfLast { it in rules.baseLetters }
        return when {
            markedIndex >= 0 -> markedIndex + 1
            nucleus.length < 2 || nucleus != rime -> nucleus.length
            rime in rules.openGlideRimes && !usesTraditionalPlacement -> 2
            else -> nucleus.length - 1
        }
    }

    /** Every prefix of [rime] with any subset of its marks. */
    private fun listPartialForms(rime: String): List<String> = rime
        .scan(setOf("")) { forms, letter ->
            forms.flatMap { listOf(it + letter, it + rules.getBaseLetter(letter)) }.toSet()
        }
        .flatten()
}
