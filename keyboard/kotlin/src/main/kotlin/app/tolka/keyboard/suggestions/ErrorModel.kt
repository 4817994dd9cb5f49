package app.tolka.keyboard.suggestions

import app.tolka.keyboard.input.KeyPoint
import java.text.Normalizer
import kotlin.math.roundToInt

/** A [KeyPoint] in hundredths of a key, so that both cores compute identical costs. */
internal class KeyPosition(point: KeyPoint) {
    private val x = (point.x * SCALE).roundToInt()
    private val y = (point.y * SCALE).roundToInt()

    fun getSquaredDistance(other: KeyPosition): Int = (x - other.x) * (x - other.x) + (y - other.y) * (y - other.y)

    companion object {
        private const val SCALE = 100
        const val SQUARED_KEY_WIDTH = SCALE * SCALE
    }
}

/** @property accents the combining marks that distinguish [lowerCase] from [base]. */
internal class Letter(
    val lowerCase: Char,
    val isCapital: Boolean,
    val base: Char,
    val accents: String,
    val isVowel: Boolean,
    val key: KeyPosition?,
    val similarLetters: String,
)

/** Prices single typing errors from the key positions of a layout and the spelling rules of its language. */
internal class ErrorModel(
    private val rules: SpellingRules,
    private val casing: Casing,
    private val keyCenters: Map<String, KeyPoint>,
) {
    val costs = rules.common.costs
    private val letters = HashMap<Char, Letter>()

    fun getLetter(character: Char): Letter = letters.getOrPut(character) { createLetter(character) }

    /** The cost of typing [typed] for [intended], when the finger landed on [touch] or else on the key's centre. */
    fun getSubstitutionCost(typed: Letter, intended: Letter, touch: KeyPosition?, isFirstLetter: Boolean): Int {
        val capitalCost = if (intended.isCapital && !typed.isCapital) costs.missingCapital else 0
        val accentCost = getAccentCost(typed, intended)
        if (typed.base == intended.base) return capitalCost + accentCost
        val spellingCost =
            when {
                intended.base in typed.similarLetters -> costs.similarSubstitution
                typed.isVowel && intended.isVowel -> costs.vowelSubstitution
                else -> costs.substitution
            } + if (isFirstLetter) costs.firstLetter else 0
        val letterCost = minOf(spellingCost, getKeyCost(typed, intended, touch) ?: spellingCost)
        return capitalCost + minOf(accentCost, costs.missingAccent) + letterCost
    }

    fun getOmissionCost(omitted: Letter, previous: Letter?): Int = when {
        previous == null -> costs.omission + costs.firstLetter
        omitted.base == APOSTROPHE -> costs.missingApostrophe
        omitted.lowerCase == previous.lowerCase -> costs.doubleOmission
        omitted.isVowel -> costs.vowelOmission
        else -> costs.omission
    }

    fun getInsertionCost(inserted: Letter, previous: Letter?, next: Letter?): Int = when {
        inserted.lowerCase == previous?.lowerCase -> costs.doubleInsertion
        isAdjacent(inserted, previous) || isAdjacent(inserted, next) -> costs.adjacentInsertion
        inserted.isVowel -> costs.vowelInsertion
        else -> costs.insertion
    } + if (previous == null) costs.firstLetter else 0

    private fun getAccentCost(typed: Letter, intended: Letter): Int = when {
        typed.accents == intended.accents -> 0
        typed.accents.all { it in intended.accents } -> costs.missingAccent
        else -> costs.wrongAccent
    }

    private fun getKeyCost(typed: Letter, intended: Letter, touch: KeyPosition?): Int? {
        if (typed.key == null || intended.key == null) return null
        val position = touch ?: typed.key
        val excess = position.getSquaredDistance(intended.key) - position.getSquaredDistance(typed.key)
        return costs.nearbyKey + costs.keyDistance * maxOf(excess, 0) / KeyPosition.SQUARED_KEY_WIDTH
    }

    private fun isAdjacent(letter: Letter, other: Letter?): Boolean =
        letter.key != null && other?.key != null && letter.key.getSquaredDistance(other.key) <= MAX_ADJACENT_DISTANCE

    private fun createLetter(character: Char): Letter {
        val lowerCase = casing.toLowerCase(character.toString()).take(1)
        val decomposed =
            rules.common.baseLetters[lowerCase]?.plus(lowerCase) ?: Normalizer.normalize(lowerCase, Normalizer.Form.NFD)
        val base = decomposed[0]
        return Letter(
            lowerCase = lowerCase[0],
            isCapital = lowerCase[0] != character,
            base = base,
            accents = decomposed.drop(1),
            isVowel = base in rules.common.vowels,
            key = (keyCenters[lowerCase] ?: keyCenters[base.toString()])?.let(::KeyPosition),
            similarLetters = rules.language.similarLetters.filter { base in it }.joinToString(""),
        )
    }

    private companion object {
        const val MAX_ADJACENT_DISTANCE = KeyPosition.SQUARED_KEY_WIDTH * 3 / 2
    }
}
