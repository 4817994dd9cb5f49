package app.tolka.keyboard.japanese

import app.tolka.keyboard.input.InputContext

/**
 * One composition: its reading, its candidates and the user's selection among them.
 *
 * The functions that end all or part of it return the text that leaves the composition.
 */
internal class KanaComposer(private val resources: JapaneseResources, private val context: InputContext) {
    private var precedingClass = BOUNDARY_CLASS

    /** The keys as typed, for a Latin candidate. Null once an edit has separated them from the reading. */
    private var latinText: String? = null

    /** The length of the segment being converted; null while the candidates are for the whole reading. */
    private var focusLength: Int? = null
    private var cachedCandidates: List<Conversion>? = null

    var reading = ""
        private set
    var selectedIndex: Int? = null
        private set

    val candidates: List<Conversion>
        get() = cachedCandidates ?: rankCandidates().also { cachedCandidates = it }

    /** What the field shows. */
    val text: String
        get() = selectedIndex?.let { candidates[it].text + convertibleReading.drop(candidates[it].readingLength) }
            ?: reading

    private val convertibleReading: String
        get() = resources.romajiTable?.getConvertibleText(reading) ?: reading

    private val ranker: CandidateRanker
        get() = CandidateRanker(resources, context, precedingClass)

    fun append(character: String) {
        val romajiTable = resources.romajiTable
        val keys = if (reading.isEmpty()) "" else latinText
        replaceReading(romajiTable?.convertSuffix(reading + character) ?: (reading + character))
        if (romajiTable != null && character[0].code < 0x80) latinText = keys?.plus(character)
    }

    fun replaceReading(nextReading: String) {
        reading = nextReading
        latinText = null
        cancelSelection()
    }

    fun cancelSelection() {
        focusLength = null
        selectedIndex = null
        cachedCandidates = null
    }

    fun selectNextCandidate() {
        if (candidates.isNotEmpty()) selectedIndex = ((selectedIndex ?: -1) + 1) % candidates.size
    }

    /** Moves the end of the focused segment by [offset]. From the whole reading, left finds the first segment. */
    fun resizeFocus(offset: Int) {
        val length = convertibleReading.length
        val currentLength = focusLength ?: selectedIndex?.let { candidates[it].readingLength } ?: length
        when {
            focusLength != null || currentLength < length -> focusSegment(currentLength + offset)
            offset < 0 -> focusSegment(minOf(ranker.getFirstSegmentLength(convertibleReading), length - 1))
        }
    }

    fun focusFirstSegment() = focusSegment(ranker.getFirstSegmentLength(convertibleReading))

    /** Commits the candidate at [index]. The rest of the reading stays in the composition. */
    fun acceptCandidate(index: Int): String {
        val conversion = candidates[index]
        if (context.canLearn) resources.history.learn(convertibleReading.take(conversion.readingLength), conversion)
        val isWhole = conversion.readingLength == convertibleReading.length
        precedingClass = conversion.rightClass
        replaceReading(if (isWhole) "" else reading.drop(conversion.readingLength))
        return conversion.text
    }

    /** Commits the selected candidate, if there is one. */
    fun acceptSelection(): String = selectedIndex?.let(::acceptCandidate).orEmpty()

    /** Commits the reading unconverted, and forgets the context. */
    fun acceptReading(): String {
        val committedText = resources.romajiTable?.resolveFinalN(reading) ?: reading
        precedingClass = BOUNDARY_CLASS
        replaceReading("")
        return committedText
    }

    private fun focusSegment(length: Int) {
        cancelSelection()
        focusLength = length.coerceIn(1, convertibleReading.length)
        selectNextCandidate()
    }

    private fun rankCandidates(): List<Conversion> {
        if (reading.isEmpty()) return emptyList()
        val length = focusLength ?: return ranker.rankComposition(convertibleReading, latinText)
        return ranker.rankFocusedSegment(convertibleReading, length)
    }
}
