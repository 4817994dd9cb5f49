package app.tolka.shared

import java.text.Normalizer
import java.util.BitSet

data class GlossaryEntry(val sourceLang: String, val targetLang: String, val sourceTerm: String, val targetTerm: String)

/** Matches terms as functions/common/glossary.js does; keyboard/test-vectors/shared/glossary.json holds both to it. */
class Glossary(private val entries: List<GlossaryEntry>) {
    private class Term(val entry: GlossaryEntry, val foldedText: String)

    private val termsByTargetLang = HashMap<String, List<Term>>()

    /**
     * Returns the entries for `targetLang` whose sourceTerm occurs in `text`, in order of first occurrence. Entries of
     * different source languages do not hide each other, because the server may still have to detect the language.
     */
    fun findMatchingEntries(text: String, targetLang: String): List<GlossaryEntry> {
        val foldedText = foldCharacters(text)
        return getTerms(targetLang)
            .filter { it.foldedText in foldedText }
            .groupBy { it.entry.sourceLang }
            .flatMap { (_, terms) -> findOccurrences(foldedText, terms) }
            .sortedWith(compareBy({ it.first }, { it.second.sourceLang }))
            .map { it.second }
            .distinct()
    }

    /** Longest first, so that the longest of overlapping terms wins. */
    private fun getTerms(targetLang: String): List<Term> = termsByTargetLang.getOrPut(targetLang) {
        entries
            .filter { it.targetLang == targetLang }
            .map { Term(it, foldCharacters(it.sourceTerm).trim(' ')) }
            .filter { it.foldedText.isNotEmpty() }
            .sortedByDescending { it.foldedText.length }
    }

    private fun findOccurrences(text: String, terms: List<Term>): List<Pair<Int, GlossaryEntry>> {
        val claimedIndexes = BitSet(text.length)
        val occurrences = ArrayList<Pair<Int, GlossaryEntry>>()
        for (term in terms) {
            var start = text.indexOf(term.foldedText)
            while (start != -1) {
                val end = start + term.foldedText.length
                if (!isInsideWord(text, start) && !isInsideWord(text, end) && claimedIndexes[start, end].isEmpty) {
                    claimedIndexes.set(start, end)
                    occurrences.add(start to term.entry)
                }
                start = text.indexOf(term.foldedText, start + 1)
            }
        }
        return occurrences
    }

    private companion object {
        val WHITESPACE = Regex("[\\t-\\r\\p{Z}\\uFEFF]+")
        val WORD_CHARACTER = Regex("[\\p{L}\\p{M}\\p{N}]")

        // Scripts without spaces between words, and Korean, which attaches particles to them.
        val UNSPACED_SCRIPT = Regex(
            "[\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3005\\u3040-\\u30FF" +
                "\\u3400-\\u9FFF\\uAC00-\\uD7AF\\uF900-\\uFAFF]",
        )

        fun foldCharacters(text: String): String = Normalizer.normalize(text, Normalizer.Form.NFKC)
            .lowercase()
            .replace("i\u0307", "i")
            .replace('ς', 'σ')
            .replace('‘', '\'')
            .replace('’', '\'')
            .replace(WHITESPACE, " ")

        fun isSpacedWordCharacter(character: Char?): Boolean {
            val text = character?.toString() ?: return false
            return WORD_CHARACTER.matches(text) && !UNSPACED_SCRIPT.matches(text)
        }

        fun isInsideWord(text: String, index: Int): Boolean =
            isSpacedWordCharacter(text.getOrNull(index - 1)) && isSpacedWordCharacter(text.getOrNull(index))
    }
}
