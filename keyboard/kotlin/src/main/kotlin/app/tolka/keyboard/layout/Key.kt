package app.tolka.keyboard.layout

/** [id] is the name in layout rows, and the key of the function's spoken label and icon. */
internal enum class KeyFunction(val id: String) {
    SHIFT("shift"),
    BACKSPACE("backspace"),
    SPACE("space"),
    ENTER("enter"),
    GLOBE("globe"),
    EMOJI("emoji"),
    LETTERS("letters"),
    LATIN("latin"),
    SYMBOLS("symbols"),
    MORE_SYMBOLS("moreSymbols"),
    CURSOR_LEFT("cursorLeft"),
    CURSOR_RIGHT("cursorRight"),
    CONVERT("convert"),
    KANA_MODIFIER("kanaModifier"),
}

/** A function key, or a character key that types [text] (unshifted). */
internal data class Key(
    val text: String,
    val function: KeyFunction? = null,
    val label: String? = null,
    val hint: String? = null,
    val alternates: List<String> = emptyList(),
    val flicks: List<String> = emptyList(),
    val multiTapCycle: List<String> = emptyList(),
    val isEmoji: Boolean = false,
) {
    constructor(function: KeyFunction) : this(function.id, function)
}

/** In the order of [Key.flicks]. */
internal enum class FlickDirection(val columnOffset: Int, val rowOffset: Int) {
    LEFT(-1, 0),
    UP(0, -1),
    RIGHT(1, 0),
    DOWN(0, 1),
}
