package app.tolka.keyboard.japanese

/** The lattice knows only word classes, so this prefers the homophone that is associated with the words around it. */
internal class HomophoneChooser(
    private val associations: WordAssociations,
    private val finder: WordFinder,
    nodes: List<LatticeNode>,
    bestCost: Int,
) {
    private val closeNodes = nodes.filter { it.pathCost < bestCost + ASSOCIATION_BONUS }

    /** Returns [path] with each kanji word replaced by its best homophone. */
    fun chooseHomophones(path: List<LatticeWord>): List<LatticeWord> {
        val texts = path.map(finder::getText)
        return path.mapIndexed { index, word ->
            val neighbors = texts.take(index).takeLast(NEIGHBOR_COUNT) + texts.drop(index + 1).take(NEIGHBOR_COUNT)
            fun isAssociated(text: String) = neighbors.any { associations.areAssociated(text, it) }
            if (texts[index].none(::isKanji) || isAssociated(texts[index])) return@mapIndexed word
            closeNodes.filter { it.word.start == word.start && it.word.end == word.end }
                .sortedBy { it.pathCost }
                .map { it.word }
                .firstOrNull { finder.getText(it).let { text -> text.any(::isKanji) && isAssociated(text) } } ?: word
        }
    }

    private companion object {
        const val ASSOCIATION_BONUS = 1200
        const val NEIGHBOR_COUNT = 2
    }
}
