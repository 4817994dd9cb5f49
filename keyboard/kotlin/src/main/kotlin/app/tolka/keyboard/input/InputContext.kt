package app.tolka.keyboard.input

import app.tolka.keyboard.storage.DataFiles
import app.tolka.keyboard.storage.PrivateStorage

/**
 * What stays constant for the lifetime of an input method.
 *
 * @property storage holds learned data only; it is emptied when the user clears learned words.
 * @property keyCenters the centre of each unshifted character key of the letter page.
 */
class InputEnvironment(
    val languageCode: String,
    val dataFiles: DataFiles,
    val storage: PrivateStorage,
    val keyCenters: Map<String, KeyPoint> = emptyMap(),
)

/**
 * What the current field and the user's settings allow.
 *
 * @property restOfLine the text between the cursor and the end of its line, which typing does not change.
 */
data class InputContext(
    val canSuggest: Boolean = true,
    val canAutocorrect: Boolean = true,
    val canLearn: Boolean = true,
    val glossaryTerms: List<String> = emptyList(),
    val usesVni: Boolean = false,
    val usesTraditionalTonePlacement: Boolean = false,
    val restOfLine: String = "",
)
