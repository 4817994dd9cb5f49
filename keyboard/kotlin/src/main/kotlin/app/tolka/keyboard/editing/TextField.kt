package app.tolka.keyboard.editing

import app.tolka.keyboard.input.TextEdit

/** The focused text field. Lengths and offsets are in UTF-16 code units. */
interface TextField {
    val hasSelection: Boolean

    /**
     * Returns the text before the cursor or selection. It may stop short of [maxLength] and of the start of the field.
     */
    fun readTextBeforeCursor(maxLength: Int): String

    fun readTextAfterCursor(maxLength: Int): String

    /** Deletes [TextEdit.deletedText] before the cursor, then inserts [TextEdit.insertedText]. Either may be empty. */
    fun applyEdit(edit: TextEdit)

    /** Acts as a hardware delete key. Used for selections and where no text can be read. */
    fun deleteBackward()

    fun moveCursor(offset: Int)

    /** Performs the [FieldAction] that the field declared. */
    fun performAction()

    /** Underlines the [length] code units before the cursor, where the platform can do so safely. */
    fun markComposingText(length: Int) {}
}

enum class FieldType {
    TEXT,
    EMAIL,
    URL,
    NUMBER,
    PHONE,
    ONE_TIME_CODE,
    PASSWORD,
    NUMBER_PASSWORD,
    ;

    internal val usesInputMethod: Boolean get() = this == TEXT || this == EMAIL || this == URL
    internal val isSecret: Boolean get() = this == PASSWORD || this == NUMBER_PASSWORD
}

enum class Capitalization { NONE, SENTENCES, WORDS, CHARACTERS }

/** [id] is the key of the action's label. */
enum class FieldAction(internal val id: String) {
    NEWLINE("enter"),
    GO("go"),
    SEARCH("search"),
    SEND("send"),
    NEXT("next"),
    DONE("done"),
}

/** [allowsSuggestions] is false when the app turns off autocorrection; [isIncognito] when it forbids learning. */
data class FieldTraits(
    val type: FieldType = FieldType.TEXT,
    val capitalization: Capitalization = Capitalization.NONE,
    val action: FieldAction = FieldAction.NEWLINE,
    val allowsSuggestions: Boolean = true,
    val isIncognito: Boolean = false,
) {
    /** Whether any request may be made while this field has the focus. */
    internal val canSend: Boolean get() = type == FieldType.TEXT && !isIncognito
    internal val canSuggest: Boolean get() = type == FieldType.TEXT && allowsSuggestions
    internal val canLearn: Boolean get() = canSend && allowsSuggestions
}
