package app.tolka.keyboard.japanese

import app.tolka.keyboard.input.InputContext

/** Builds the candidate lists of a composition that follows a word of [precedingClass]. */
internal class CandidateRanker(
    private val resources: JapaneseResources,
    private val context: InputContext,
    private val precedingClass: Int,
) {
    private val history = if (context.canSuggest) resources.history else null

    /** Conversions and predictions of the whole [reading], then conversions of its beginning. */
    fun rankComposition(reading: String, latinText: String?): List<Conversion> {
        val converter = createConverter(reading)
        val nextWord = converter.secondSegmentWord
        val isSentence = nextWord != null && reading.length >= MIN_SENTENCE_LENGTH
        val conversions = listOf(converter.findAssociatedConversion(resources.associations)) +
            converter.findConversions(if (isSentence) SENTENCE_COUNT else MAX_CANDIDATES) +
            listOfNotNull(findHepburnConversion(reading))
        val predictions = if (context.canSuggest) converter.findPredictions(PREDICTION_COUNT) else emptyList()
        val whole = promoteLearnedText(reading, (conversions + predictions).sortedBy { it.cost }.distinctBy { it.text })
        val segments = nextWord?.let { rankSegment(reading.take(it.start), it.leftClass) }.orEmpty()
        val leadingCount = if (isSentence) LEADING_SENTENCE_COUNT else LEADING_COUNT
        return removeUnsuitable(
            whole.take(1) + findPersonalPredictions(reading) + whole.take(leadingCount) + segments.take(LEADING_COUNT) +
                createKanaForms(reading) + listOfNotNull(latinText?.let { Conversion(it, reading.length) }) +
                whole + segments + converter.findLeadingWords(LEADING_WORD_COUNT),
        )
    }

    /** Conversions of exactly the first [length] characters of [reading]. */
    fun rankFocusedSegment(reading: String, length: Int): List<Conversion> {
        val nextWord = createConverter(reading).secondSegmentWord?.takeIf { it.start == length }
        return removeUnsuitable(rankSegment(reading.take(length), nextWord?.leftClass ?: BOUNDARY_CLASS))
    }

    fun getFirstSegmentLength(reading: String): Int =
        createConverter(reading).secondSegmentWord?.start ?: reading.length

    private fun rankSegment(reading: String, followingClass: Int): List<Conversion> {
        val conversions =
            promoteLearnedText(reading, createConverter(reading, followingClass).findConversions(MAX_CANDIDATES))
        return conversions.take(LEADING_COUNT) + createKanaForms(reading) + conversions
    }

    /** The best conversion of a romaji [reading] whose nn was meant as in Hepburn spelling. */
    private fun findHepburnConversion(reading: String): Conversion? {
        if (resources.romajiTable == null) return null
        val hepburnReading = restoreDoubledN(reading).takeIf { it != reading } ?: return null
        val conversion = createConverter(hepburnReading).findAssociatedConversion(resources.associations)
        return conversion.copy(cost = conversion.cost + HEPBURN_PENALTY)
    }

    private fun createConverter(reading: String, followingClass: Int = BOUNDARY_CLASS): SentenceConverter {
        val finder = WordFinder(resources.dictionary, history, reading)
        return SentenceConverter(resources.dictionary, finder, precedingClass, followingClass)
    }

    private fun promoteLearnedText(reading: String, conversions: List<Conversion>): List<Conversion> {
        val text = history?.getText(reading) ?: return conversions
        val learned = conversions.firstOrNull { it.text == text } ?: Conversion(text, reading.length)
        return listOf(learned) + conversions.filter { it.text != text }
    }

    private fun findPersonalPredictions(reading: String): List<Conversion> {
        if (history == null || reading.length < MIN_PERSONAL_PREFIX_LENGTH) return emptyList()
        val katakana = convertToKatakana(reading)
        val terms = context.glossaryTerms.filter { it.startsWith(reading) || it.startsWith(katakana) }
        return (history.findCompletions(reading).take(PERSONAL_COUNT) + terms.take(PERSONAL_COUNT))
            .map { Conversion(it, reading.length) }
    }

    private fun createKanaForms(reading: String) = listOf(
        Conversion(reading, reading.length),
        Conversion(convertToKatakana(reading), reading.length, rightClass = resources.dictionary.nounClass),
    )

    private fun removeUnsuitable(conversions: List<Conversion>) = conversions.asSequence()
        .distinctBy { it.text }
        .filterNot(resources.slurFilter::containsSlur)
        .take(MAX_CANDIDATES)
        .toList()

    private companion object {
        const val MAX_CANDIDATES = 100
        const val MIN_SENTENCE_LENGTH = 6
        const val SENTENCE_COUNT = 8
        const val PREDICTION_COUNT = 16
        const val LEADING_WORD_COUNT = 30
        const val PERSONAL_COUNT = 2
        const val MIN_PERSONAL_PREFIX_LENGTH = 2
        const val HEPBURN_PENALTY = 2000

        // How many candidates of a kind precede the next kind.
        const val LEADING_COUNT = 6
        const val LEADING_SENTENCE_COUNT = 3
    }
}
