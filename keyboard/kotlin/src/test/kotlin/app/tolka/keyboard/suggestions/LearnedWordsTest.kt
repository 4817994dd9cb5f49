package app.tolka.keyboard.suggestions

import app.tolka.tool.MemoryStorage
import org.junit.Assert.assertEquals
import org.junit.Test

class LearnedWordsTest {
    private fun openFile(text: String) = LearnedWords(MemoryStorage().apply { write("words-en.tsv", text) }, "en")

    @Test
    fun opensVersion1() {
        val learnedWords = openFile("1\n\tcar\t3\nred\tcar\t2")

        assertEquals(mapOf("car" to 3), learnedWords.getCounts(LearnedWords.ANY_WORD))
        assertEquals(mapOf("car" to 2), learnedWords.getCounts("red"))
    }

    @Test
    fun skipsDamagedLines() {
        val learnedWords = openFile("1\nred\tcar\t2\nred\twine\tmany\nred")

        assertEquals(mapOf("car" to 2), learnedWords.getCounts("red"))
    }

    @Test
    fun dropsTheRarestWordsAtTheEntryLimit() {
        val learnedWords = openFile("1\n\tcar\t8\n" + (1..9_999).joinToString("\n") { "\tword$it\t1" })

        learnedWords.record("wine", LearnedWords.ANY_WORD, increment = 1)

        assertEquals(mapOf("car" to 4), learnedWords.getCounts(LearnedWords.ANY_WORD))
    }
}
