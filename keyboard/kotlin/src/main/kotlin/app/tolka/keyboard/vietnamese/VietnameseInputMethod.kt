package app.tolka.keyboard.vietnamese

import app.tolka.keyboard.input.Composition
import app.tolka.keyboard.input.InputContext
import app.tolka.keyboard.input.InputEnvironment
import app.tolka.keyboard.input.InputEvent
import app.tolka.keyboard.input.InputMethod
import app.tolka.keyboard.input.InputResult
import app.tolka.keyboard.input.TextEdit
import app.tolka.keyboard.suggestions.Speller
import app.tolka.keyboard.suggestions.Suggestions
import app.tolka.keyboard.suggestions.Vocabulary
import app.tolka.keyboard.suggestions.WordSession
import app.tolka.keyboard.suggestions.WordToken

/** Telex and VNI composition, with the candidates, autocorrect and learning of a [WordSession]. */
class VietnameseInputMethod(environment: InputEnvironment) : InputMethod {
    private val orthography = Orthography(VietnameseRules.load(environment.dataFiles))
    private val vocabulary = Vocabulary(environment)
    private val speller = Speller(vocabulary, environment.keyCenters)
    private val restorer = EnglishRestorer(environment.dataFiles, orthography, vocabulary)
    private val session = WordSession(vocabulary) { token, _ -> suggest(token) }
    private var composer = Composer(orthography, InputContext())
    private var composingWord = ComposingWord()

    override fun reset(context: InputContext) {
        composer = Composer(orthography, context)
        composingWord = ComposingWord()
        session.reset(context)
    }

    override fun handle(event: InputEvent, textBeforeCursor: String): InputResult {
        val word = getWord(textBeforeCursor)
        val text = composer.getText(word)
        val key = (event as? InputEvent.Text)?.text?.singleOrNull()
        if (key != null && composer.acceptsKey(key, word) && !isInAddress(textBeforeCursor)) {
            // A letter that already has marks, from a long press, is not a key of either scheme.
            composingWord = if (key.code < ASCII_LIMIT) composer.applyKey(word, key) else composer.resume(text + key)
            session.recordLetter(touch = null)
            return InputResult(TextEdit(text, composer.getText(composingWord)))
        }
        val endsWord = event != InputEvent.Backspace && event !is InputEvent.SelectCandidate
        val result =
            if (endsWord && restorer.shouldRestore(word, text)) {
                handleAfterEdit(event, textBeforeCursor, TextEdit(text, word.keys))
            } else {
                session.handle(event, textBeforeCursor)
            }
        composingWord = ComposingWord()
        return result
    }

    override fun getComposition(textBeforeCursor: String): Composition = session.getComposition(textBeforeCursor)

    override fun save() = session.save()

    /** Returns the word being typed, or resumes the letters before the cursor. */
    private fun getWord(textBeforeCursor: String): ComposingWord =
        composingWord.takeIf { it.keys.isNotEmpty() && textBeforeCursor.endsWith(composer.getText(it)) }
            ?: composer.resume(textBeforeCursor.takeLastWhile(Char::isLetter))

    private fun isInAddress(textBeforeCursor: String): Boolean {
        val prefix = session.parseToken(textBeforeCursor).prefix
        return '@' in prefix || "://" in prefix || prefix.startsWith("www.")
    }

    /** Passes [event] to the session as if [edit] had been applied, and returns both edits as one. */
    private fun handleAfterEdit(event: InputEvent, textBeforeCursor: String, edit: TextEdit): InputResult {
        val editedText = textBeforeCursor.removeSuffix(edit.deletedText) + edit.insertedText
        val result = session.handle(event, editedText)
        return result.copy(
            edit = TextEdit(
                textBeforeCursor,
                editedText.removeSuffix(result.edit.deletedText) + result.edit.insertedText,
            ),
        )
    }

    private fun suggest(token: WordToken): Suggestions {
        val word = getWord(token.word)
        val isEnglish = restorer.isEnglish(word.keys)
        val englishWords = listOf(word.keys).filter { isEnglish && !restorer.isBlocked(it) }
        if (isEnglish && word.literalText != null) return Suggestions(englishWords)
        val hasReading = composer.getText(word) == token.word && word.syllable.letters.isNotEmpty()
        val reading = if (hasReading) composer.render(word.syllable) else token.word
        val suggestions = speller.suggest(token.copy(word = reading), emptyList())
        val words = suggestions.words.map(::applyTonePlacement)
        if (isEnglish && word.keys != token.word) {
            return Suggestions(words.take(Speller.MAX_SUGGESTION_COUNT - englishWords.size) + englishWords)
        }
        // A known word that is no syllable, such as the loanword alô, is composed only here.
        val isConfident = suggestions.correction != null || (words.firstOrNull() == reading && reading != token.word)
        return Suggestions(
            words,
            words.firstOrNull()?.takeIf {
                isConfident && isMisspelled(word, token.word, reading)
            },
        )
    }

    /** Unaccented typing is a choice and an undone mark is deliberate: they get candidates but no correction. */
    private fun isMisspelled(word: ComposingWord, text: String, reading: String): Boolean {
        val hasMarks = reading.any { it.code >= ASCII_LIMIT }
        val isIntended = orthography.isValid(word.syllable) || vocabulary.isKnown(text)
        return hasMarks && word.keys == word.plainKeys && word.syllable.letters.length > 1 && !isIntended
    }

    /** The dictionary uses modern placement. */
    private fun applyTonePlacement(word: String): String =
        orthography.parse(word)?.takeIf(orthography::isValid)?.let(composer::render) ?: word

    private companion object {
        const val ASCII_LIMIT = 128
    }
}
