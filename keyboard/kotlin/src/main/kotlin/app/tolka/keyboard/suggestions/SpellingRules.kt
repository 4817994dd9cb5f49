package app.tolka.keyboard.suggestions

import app.tolka.keyboard.storage.DataFiles
import app.tolka.keyboard.storage.readText
import com.google.gson.Gson

/** The cost of each typing error, in the unit of word costs: -10 ln(probability). */
internal class EditCosts(
    val missingCapital: Int,
    val missingAccent: Int,
    val wrongAccent: Int,
    val missingApostrophe: Int,
    val missingSpace: Int,
    val respelling: Int,
    val substitution: Int,
    val vowelSubstitution: Int,
    val similarSubstitution: Int,
    /** A touch on the border of the intended key. [keyDistance] is added for each squared key width beyond it. */
    val nearbyKey: Int,
    val keyDistance: Int,
    val omission: Int,
    val vowelOmission: Int,
    val doubleOmission: Int,
    val insertion: Int,
    val vowelInsertion: Int,
    val adjacentInsertion: Int,
    val doubleInsertion: Int,
    val transposition: Int,
    /** Added to a misspelling of the first letter of a word, but not to a missed key. */
    val firstLetter: Int,
    val completion: Int,
    val completedLetter: Int,
)

/** The thresholds of [AutocorrectPolicy]. Scores are in the unit of [EditCosts]. */
internal class AutocorrectLimits(
    val minWordLength: Int,
    val maxRemovedLetterCount: Int,
    /** How much better than every other match a correction must be. */
    val minScoreMargin: Int,
    val nameMargin: Int,
    /** The worst score of a match that only adds accents, a capital or an apostrophe. */
    val maxRestorationScore: Int,
    /** Added to the cost of an unknown word for each of its letters, up to [LanguageRules.maxCostedLength]. */
    val letterCost: Int,
    val unseenTrigramCost: Int,
    val maxTrigramPenalty: Int,
)

/**
 * spelling/common.json.
 *
 * @property baseLetters the unaccented form of letters that have no Unicode decomposition.
 * @property correctingPunctuation marks that trigger autocorrect. A full stop or colon may continue a URL, so it does not.
 */
internal class CommonRules(
    val costs: EditCosts,
    val autocorrect: AutocorrectLimits,
    val vowels: String,
    val baseLetters: Map<String, String>,
    val correctingPunctuation: String,
)

/**
 * spelling/CODE.json.
 *
 * @property unknownWordCost the base cost of a word that the dictionary lacks.
 * @property maxCostedLength the length from which unknown words stop getting less likely; low where inflections abound.
 * @property maxCorrectionCost the highest edit cost that autocorrect accepts; low where words are short and alike.
 * @property minVariantCostDifference how much more a dictionary word must cost than its form with accents or an
 * apostrophe for autocorrect to replace it; null where the dictionary's costs are too coarse.
 * @property similarLetters groups of letters that writers confuse.
 * @property respellings the space-separated groups of letters that a typed group may stand for.
 * @property attachedPunctuation marks that follow a word without a space.
 * @property elisions words that join the next word with an apostrophe, such as the French l and qu.
 * @property chatWords space-separated lower-case abbreviations and slang that autocorrect leaves unchanged.
 * @property nextWords space-separated likely followers of a lower-case word, most likely first.
 */
internal class LanguageRules(
    val unknownWordCost: Int,
    val maxCostedLength: Int,
    val maxCorrectionCost: Int,
    val minVariantCostDifference: Int?,
    val similarLetters: List<String>,
    val respellings: Map<String, String>,
    val attachedPunctuation: String,
    val elisions: List<String>,
    val chatWords: String?,
    val nextWords: Map<String, String>,
)

internal class SpellingRules(dataFiles: DataFiles, languageCode: String) {
    val common: CommonRules = Gson().fromJson(dataFiles.readText("spelling/common.json"), CommonRules::class.java)
    val language: LanguageRules =
        Gson().fromJson(dataFiles.readText("spelling/$languageCode.json"), LanguageRules::class.java)
}
