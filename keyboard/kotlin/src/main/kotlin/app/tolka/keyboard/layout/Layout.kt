package app.tolka.keyboard.layout

/**
 * A file of keyboard/data/layouts. Every list is one string of space-separated items; `{name}` in a row is a
 * [KeyFunction].
 *
 * @property isGrid whether [rows] are a complete grid of equal keys, which gets no standard bottom row.
 * @property needsLatinPage whether addresses and passwords need the English letters in place of [rows].
 * @property shifted the shifted form of each key whose form is not its default upper case.
 * @property symbolReplacements this language's form of keys on the shared pages.
 * @property flicks the left, up, right and down characters of a key.
 */
internal data class Layout(
    val id: String = "",
    val name: String = "",
    val languageCode: String = "",
    val inputMethod: String = "",
    val rows: List<String> = emptyList(),
    val isGrid: Boolean = false,
    val needsLatinPage: Boolean = false,
    val lettersLabel: String = LATIN_LABEL,
    val labels: Map<String, String> = emptyMap(),
    val alternates: Map<String, String> = emptyMap(),
    val shifted: Map<String, String> = emptyMap(),
    val symbolReplacements: Map<String, String> = emptyMap(),
    val flicks: Map<String, String> = emptyMap(),
    val multiTapCycles: Map<String, String> = emptyMap(),
) {
    val hasAutomaticCapitals: Boolean get() = inputMethod == "alphabetic" || inputMethod == "vietnamese"

    /** Keeps [text] when it has no single-character upper case, such as "ß" or ".com". */
    fun applyShift(text: String): String = shifted[text] ?: text.uppercase().takeIf { it.length == 1 } ?: text
}

/** keyboard/data/pages.json: the pages and alternates that all layouts share. */
internal class SharedPages(
    val symbols: List<String>,
    val moreSymbols: List<String>,
    val number: List<String>,
    val phone: List<String>,
    val digitRow: String,
    val alternates: Map<String, String>,
    val domainAlternates: String,
    val numberPadAlternates: Map<String, String>,
    val phoneHints: Map<String, String>,
)

internal const val LATIN_LABEL = "ABC"

internal fun splitItems(items: String?): List<String> = items?.split(' ').orEmpty()
