package app.tolka.keyboard.japanese

/** A word with the cheapest paths that lead to it and from it. Neither cost includes the word's own. */
internal class LatticeNode(val word: LatticeWord) {
    var previous: LatticeNode? = null
    var next: LatticeNode? = null
    var costBefore = 0
    var costAfter = 0

    /** The cost of the cheapest path through this node. */
    val pathCost: Int
        get() = costBefore + word.cost + costAfter

    fun getPath(): List<LatticeWord> =
        generateSequence(previous) { it.previous }.map { it.word }.toList().asReversed() +
            generateSequence(this) { it.next }.map { it.word }
}

/**
 * Runs the Viterbi algorithm in both directions over the words of a reading, so that every word has a best path.
 *
 * [precedingClass] and [followingClass] are the classes of the words on either side of the reading.
 */
internal class Lattice(
    private val dictionary: JapaneseDictionary,
    finder: WordFinder,
    private val precedingClass: Int,
    private val followingClass: Int,
) {
    private val length = finder.reading.length
    private val nodesByStart = List(length) { start -> finder.findWords(start).map(::LatticeNode) }

    // At each position, only the cheapest node of a class can be on a best path that crosses the position.
    private val bestByEnd = List(length + 1) { ArrayList<LatticeNode>() }
    private val bestByStart = List(length) { ArrayList<LatticeNode>() }

    /** The nodes that lie on a complete path, by start. */
    val nodes: List<LatticeNode> = nodesByStart.flatMapIndexed { start, nodes ->
        if (isReachable(start)) nodes.onEach(::linkPrevious).onEach(::addToBestByEnd) else emptyList()
    }

    init {
        for (start in length - 1 downTo 0) nodesByStart[start].onEach(::linkNext).forEach(::addToBestByStart)
    }

    fun isReachable(position: Int): Boolean = position == 0 || bestByEnd[position].isNotEmpty()

    /** Returns a node for [word], which ends the reading and starts at a reachable position, without adding it. */
    fun createFinalNode(word: LatticeWord): LatticeNode = LatticeNode(word).also(::linkPrevious).also(::linkNext)

    private fun linkPrevious(node: LatticeNode) {
        val word = node.word
        node.costBefore =
            if (word.start == 0) dictionary.getConnectionCost(precedingClass, word.leftClass) else Int.MAX_VALUE
        for (other in bestByEnd[word.start]) {
            val cost =
                other.costBefore + other.word.cost + dictionary.getConnectionCost(other.word.rightClass, word.leftClass)
            if (cost < node.costBefore) {
                node.costBefore = cost
                node.previous = other
            }
        }
    }

    private fun linkNext(node: LatticeNode) {
        val word = node.word
        if (word.end == length) {
            node.costAfter = dictionary.getConnectionCost(word.rightClass, followingClass)
            return
        }
        node.costAfter = Int.MAX_VALUE
        for (other in bestByStart[word.end]) {
            val cost =
                other.costAfter + other.word.cost + dictionary.getConnectionCost(word.rightClass, other.word.leftClass)
            if (cost < node.costAfter) {
                node.costAfter = cost
                node.next = other
            }
        }
    }

    private fun addToBestByEnd(node: LatticeNode) {
        val best = bestByEnd[node.word.end]
        val index = best.indexOfFirst { it.word.rightClass == node.word.rightClass }
        when {
            index < 0 -> best.add(node)
            node.costBefore + node.word.cost < best[index].costBefore + best[index].word.cost -> best[index] = node
        }
    }

    private fun addToBestByStart(node: LatticeNode) {
        val best = bestByStart[node.word.start]
        val index = best.indexOfFirst { it.word.leftClass == node.word.leftClass }
        when {
            index < 0 -> best.add(node)
            node.costAfter + node.word.cost < best[index].costAfter + best[index].word.cost -> best[index] = node
        }
    }
}
