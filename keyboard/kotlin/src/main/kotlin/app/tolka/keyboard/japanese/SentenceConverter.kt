package app.tolka.keyboard.japanese

/** The conversions of one non-empty reading between words of [precedingClass] and [followingClass]. */
internal class SentenceConverter(
    private val dictionary: JapaneseDictionary,
    private val finder: WordFinder,
    precedingClass: Int,
    followingClass: Int = BOUNDARY_CLASS,
) {
    private val length = finder.reading.length
    private val lattice = Lattice(dictionary, finder, precedingClass, followingClass)
    private val bestNode = lattice.nodes.minBy { it.pathCost }

    /** The word that begins the second segment (bunsetsu) of the best conversion, or null when it has one segment. */
    val secondSegmentWord: LatticeWord? = bestNode.getPath().zipWithNext()
        .firstOrNull { (word, next) -> dictionary.isSegmentBoundary(word.rightClass, next.leftClass) }?.second

    /** Returns the best path through each likely word, and every word that covers the whole reading, best first. */
    fun findConversions(limit: Int): List<Conversion> = lattice.nodes
        .filter { it.pathCost <= bestNode.pathCost + ALTERNATIVE_MARGIN || it.word.end - it.word.start == length }
        .sortedBy { it.pathCost }
        .asSequence()
        .map { createConversion(it.getPath(), it.pathCost) }
        .distinctBy { it.text }
        .take(limit)
        .toList()

    /** Returns the best conversion with the homophones that suit their neighbours. */
    fun findAssociatedConversion(associations: WordAssociations): Conversion {
        val chooser = HomophoneChooser(associations, finder, lattice.nodes, bestNode.pathCost)
        return createConversion(chooser.chooseHomophones(bestNode.getPath()), bestNode.pathCost)
    }

    /**
     * Returns conversions that complete the last word, best first. Only a single word that completes two or more kana
     * can cost less than the best conversion.
     */
    fun findPredictions(limit: Int): List<Conversion> = (0 until length)
        .filter { start ->
            start == 0 ||
                (start > 1 && length - start in COMPLETED_LENGTHS && lattice.isReachable(start))
        }
        .flatMap { start -> finder.findCompletions(start, if (start == 0) limit else LAST_WORD_COMPLETION_COUNT) }
        .map(lattice::createFinalNode)
        .filter { it.word.start == 0 || it.pathCost <= bestNode.pathCost + LAST_WORD_MARGIN }
        .map { node ->
            val minCost = if (node.word.start == 0 && length > 1) Int.MIN_VALUE else bestNode.pathCost + 1
            createConversion(node.getPath(), maxOf(minCost, node.pathCost + PREDICTION_PENALTY))
        }
        .sortedBy { it.cost }
        .take(limit)

    /** Returns the dictionary words that cover only the beginning of the reading, best first. */
    fun findLeadingWords(limit: Int): List<Conversion> = lattice.nodes
        .filter { it.word.start == 0 && it.word.end < length && it.word.spelling is Spelling.Entry }
        .sortedBy { it.pathCost }
        .take(limit)
        .map { createConversion(listOf(it.word), it.pathCost) }

    private fun createConversion(path: List<LatticeWord>, cost: Int): Conversion {
        val phrases = path.map { Phrase(finder.reading.substring(it.start, it.end), finder.getText(it)) }
        return Conversion(phrases.joinToString("") { it.text }, path.last().end, cost, path.last().rightClass, phrases)
    }

    private companion object {
        const val ALTERNATIVE_MARGIN = 3500
        const val PREDICTION_PENALTY = 1500
        const val LAST_WORD_MARGIN = 1000
        const val LAST_WORD_COMPLETION_COUNT = 3
        val COMPLETED_LENGTHS = 2..8
    }
}
