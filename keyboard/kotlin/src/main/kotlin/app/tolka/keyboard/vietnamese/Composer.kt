package app.tolka.keyboard.vietnamese

import app.tolka.keyboard.input.InputContext

/**
 * The word being typed.
 *
 * @property keys every key pressed for it.
 * @property plainKeys [keys] without the repeats that undid a mark.
 * @property syllable the reading of the keys as Vietnamese, kept for word correction even when it cannot become valid.
 * @property literalText what is shown once [syllable] cannot become valid. Later keys are appended as they are.
 */
internal data class ComposingWord(
    val keys: String = "",
    val plainKeys: String = "",
    val syllable: Syllable = Syllable(),
    val literalText: String? = null,
)

/** Applies Telex or VNI keys, in any order, to a [ComposingWord]. */
internal class Composer(private val orthography: Orthography, context: InputContext) {
    private class KeyEffect(val syllable: Syllable, val isUndo: Boolean = false)

    private val rules = orthography.rules
    private val scheme = if (context.usesVni) rules.vni else rules.telex
    private val usesTraditionalPlacement = context.usesTraditionalTonePlacement

    fun acceptsKey(key: Char, word: ComposingWord): Boolean =
        key.isLetter() || (word.keys.isNotEmpty() && scheme.isModifier(key))

    fun getText(word: ComposingWord): String = word.literalText ?: render(word.syllable)

    fun render(syllable: Syllable): String = orthography.render(syllable, usesTraditionalPlacement)

    /** Returns a word that continues [text], which is already in the field. */
    fun resume(text: String): ComposingWord {
        val syllable = orthography.parse(text)
        val isViable = syllable != null && orthography.isViable(syllable)
        return ComposingWord(text, text, syllable ?: Syllable(), text.takeUnless { isViable })
    }

    fun applyKey(word: ComposingWord, key: Char): ComposingWord {
        val effect =
            applyToneKey(word.syllable, key) ?: applyMarkKey(word, key) ?: KeyEffect(word.syllable.appendKey(key))
        val isVisibleUndo = effect.isUndo && word.literalText == null
        val plainKeys = if (isVisibleUndo) word.plainKeys else word.plainKeys + key
        // After an undo, only a rime such as oong keeps composing.
        val canContinue =
            orthography.isViable(effect.syllable) && (!isVisibleUndo || orthography.hasVowel(effect.syllable))
        val literalText =
            when {
                word.literalText != null -> word.literalText + key

                canContinue -> null

                isVisibleUndo -> render(effect.syllable)

                // The keys may spell an English word, unless they include VNI digits.
                plainKeys.all(Char::isLetter) -> plainKeys

                else -> getText(word) + key
            }
        return ComposingWord(word.keys + key, plainKeys, effect.syllable, literalText)
    }

    private fun applyToneKey(syllable: Syllable, key: Char): KeyEffect? {
        val toneless = syllable.copy(tone = null)
        if (key.lowercaseChar() == scheme.toneRemovalKey && syllable.tone != null) return KeyEffect(toneless)
        val tone = scheme.toneKeys[key.lowercaseChar()]?.takeIf { orthography.hasVowel(syllable) } ?: return null
        return if (tone == syllable.tone) {
            KeyEffect(toneless.appendKey(key), isUndo = true)
        } else {
            KeyEffect(syllable.copy(tone = tone))
        }
    }

    /** Marks the last letter that leaves the syllable viable, or undoes the mark that this letter already has. */
    private fun applyMarkKey(word: ComposingWord, key: Char): KeyEffect? {
        val syllable = word.syllable
        val markedLetters = scheme.markKeys[key.lowercaseChar()] ?: return null
        val indexes = syllable.letters.indices.reversed()
        val markedSyllables =
            (if (orthography.hasVowel(syllable)) indexes else indexes.take(1)).mapNotNull { index ->
                val base = rules.getBaseLetter(syllable.letters[index])
                markedLetters.find { rules.getBaseLetter(it) == base }?.let { syllable.replaceLetter(index, it) }
            }
        val marked =
            markedSyllables.find(orthography::isViable)
                ?: markedSyllables.firstOrNull()?.takeUnless { orthography.isViable(syllable.appendKey(key)) }
                ?: return insertStandaloneLetter(syllable, key)
        return if (marked == syllable) {
            KeyEffect(undoMarks(word, key, markedLetters), isUndo = true)
        } else {
            KeyEffect(marked)
        }
    }

    private fun insertStandaloneLetter(syllable: Syllable, key: Char): KeyEffect? =
        scheme.standaloneKeys[key.lowercaseChar()]?.let {
            KeyEffect(syllable.appendLetter(it, key.isUpperCase()))
        }

    private fun undoMarks(word: ComposingWord, key: Char, markedLetters: String): Syllable {
        val standaloneLetter = scheme.standaloneKeys[key.lowercaseChar()]
        val keys = word.keys.lowercase()
        // A letter that the key inserted by itself turns back into that key.
        if (word.syllable.letters.last() == standaloneLetter && keys.last() == key.lowercaseChar()) {
            val isInserted = rules.getBaseLetter(standaloneLetter) !in keys
            if (isInserted) return word.syllable.replaceLetter(word.syllable.letters.lastIndex, keys.last())
        }
        val letters = word.syllable.letters.map { if (it in markedLetters) rules.getBaseLetter(it) else it }
        return word.syllable.copy(letters = letters.joinToString("")).appendKey(key)
    }
}
