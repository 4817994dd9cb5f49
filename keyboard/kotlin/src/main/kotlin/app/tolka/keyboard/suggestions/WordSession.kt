package app.tolka.keyboard.suggestions

import app.tolka.keyboard.input.Candidate
import app.tolka.keyboard.input.Composition
import app.tolka.keyboard.input.InputContext
import app.tolka.keyboard.input.InputEvent
import app.tolka.keyboard.input.InputMethod
import app.tolka.keyboard.input.InputResult
import app.tolka.keyboard.input.TextEdit

/** Candidates, autocorrect with undo, and learning, for any language that separates words with spaces. */
internal class WordSession(
    private val vocabulary: Vocabulary,
    private val suggest: (WordToken, List<KeyPosition?>) -> Suggestions,
) : InputMethod {
    /** [edit] restores the typed word of [token], which autocorrect replaced with [correction]. */
    private class Undo(val token: WordToken, val correction: String, val edit: TextEdit)

    private var context = InputContext()
    private var candidates = emptyList<Candidate>()
    private var undo: Undo? = null
    private var hasAutomaticSpace = false

    /** False from a reset until the next event. */
    private var isTyping = false

    /** The letters after the cursor, while they belong to the word before it. Such a word is not autocorrected. */
    private var wordSuffix = ""

    /** One entry for each letter typed since the last word was finished. Only such a word is corrected or learned. */
    private val touches = mutableListOf<KeyPosition?>()

    override fun reset(context: InputContext) {
        this.context = context
        vocabulary.glossaryTerms = context.glossaryTerms
        undo = null
        hasAutomaticSpace = false
        isTyping = false
        wordSuffix = context.restOfLine.takeWhile(::isWordCharacter)
        touches.clear()
    }

    override fun handle(event: InputEvent, textBeforeCursor: String): InputResult {
        val pendingUndo = undo?.takeIf { textBeforeCursor.endsWith(it.edit.deletedText) }
        val followsAutomaticSpace = hasAutomaticSpace && textBeforeCursor.endsWith(' ')
        undo = null
        hasAutomaticSpace = false
        isTyping = true
        return when (event) {
            is InputEvent.Text -> handleText(event, textBeforeCursor, followsAutomaticSpace)
            is InputEvent.SelectCandidate -> selectCandidate(event.index, textBeforeCursor)
            InputEvent.Backspace -> handleBackspace(pendingUndo)
            InputEvent.Space -> if (followsAutomaticSpace) InputResult() else finishWord(textBeforeCursor, " ")
            InputEvent.Enter -> finishWord(textBeforeCursor, "\n")
            else -> InputResult.UNHANDLED
        }
    }

    override fun getComposition(textBeforeCursor: String): Composition {
        if (textBeforeCursor.lastOrNull()?.let(::isWordCharacter) != true) wordSuffix = ""
        val token = parseToken(textBeforeCursor + wordSuffix)
        val suggestions = getSuggestions(token)
        val correction = getCorrection(suggestions)
        var words = suggestions.words
        if (correction != null) words = words.take(Speller.MAX_SUGGESTION_COUNT - 1) + token.word
        candidates = words.distinct().map { Candidate(it, isHighlighted = it == correction) }
        return Composition(if (isTyping && wordSuffix.isEmpty()) token.word else "", candidates)
    }

    override fun save() = vocabulary.save()

    /** Notes that a key added to the current word. */
    fun recordLetter(touch: KeyPosition?) {
        undo = null
        hasAutomaticSpace = false
        isTyping = true
        touches.add(touch)
    }

    fun parseToken(text: String) = WordToken.parse(text, vocabulary.rules.language.elisions)

    private fun handleText(
        event: InputEvent.Text,
        textBeforeCursor: String,
        followsAutomaticSpace: Boolean,
    ): InputResult {
        when {
            event.text.all(::isWordCharacter) -> recordLetter(event.touch?.let(::KeyPosition))

            followsAutomaticSpace && event.text in vocabulary.rules.language.attachedPunctuation ->
                return InputResult(TextEdit(deletedText = " "), isConsumed = false)

            event.text in vocabulary.rules.common.correctingPunctuation ->
                return finishWord(textBeforeCursor, event.text)

            event.text != "." -> touches.clear()
        }
        return InputResult.UNHANDLED
    }

    private fun handleBackspace(pendingUndo: Undo?): InputResult {
        if (pendingUndo == null) {
            if (touches.isNotEmpty()) touches.removeAt(touches.lastIndex)
            return InputResult.UNHANDLED
        }
        learn(pendingUndo.token.copy(word = pendingUndo.correction), increment = -1)
        learn(pendingUndo.token, Vocabulary.CONFIRMED_INCREMENT)
        return InputResult(pendingUndo.edit)
    }

    private fun selectCandidate(index: Int, textBeforeCursor: String): InputResult {
        val word = candidates.getOrNull(index)?.text ?: return InputResult()
        val token = parseToken(textBeforeCursor + wordSuffix)
        val isRejection = word == token.word && candidates.any { it.isHighlighted }
        learn(token.copy(word = word), if (isRejection) Vocabulary.CONFIRMED_INCREMENT else 1)
        touches.clear()
        val nextCharacter = context.restOfLine.getOrNull(wordSuffix.length)
        val existingSpace = if (nextCharacter == ' ') " " else ""
        hasAutomaticSpace = nextCharacter == null || nextCharacter.isLetterOrDigit()
        val edit = TextEdit(token.word + existingSpace, word + if (hasAutomaticSpace) " " else existingSpace)
        return InputResult(edit, skippedText = wordSuffix + existingSpace)
    }

    /** Corrects and learns the word before the cursor or before trailing full stops. The keyboard adds [separator]. */
    private fun finishWord(textBeforeCursor: String, separator: String): InputResult {
        if (wordSuffix.isNotEmpty()) touches.clear()
        if (touches.isEmpty()) return InputResult.UNHANDLED
        val fullStops = textBeforeCursor.takeLastWhile { it == '.' }
        val token = parseToken(textBeforeCursor.dropLast(fullStops.length))
        val correction = getCorrection(getSuggestions(token))
        touches.clear()
        learn(token.copy(word = correction ?: token.word), increment = 1)
        if (correction == null) return InputResult.UNHANDLED
        undo = Undo(token, correction, TextEdit(correction + fullStops + separator, token.word + fullStops))
        return InputResult(TextEdit(token.word + fullStops, correction + fullStops), isConsumed = false)
    }

    private fun getSuggestions(token: WordToken): Suggestions {
        if (!context.canSuggest || !token.isProse) return Suggestions()
        return suggest(token, if (touches.size == token.word.length) touches else emptyList())
    }

    private fun getCorrection(suggestions: Suggestions): String? =
        suggestions.correction?.takeIf { context.canAutocorrect && touches.isNotEmpty() && wordSuffix.isEmpty() }

    private fun learn(token: WordToken, increment: Int) {
        val isWord = token.word.isNotEmpty() && token.word.all(::isWordCharacter)
        if (context.canLearn && token.isProse && isWord) vocabulary.learn(token, increment)
    }
}
