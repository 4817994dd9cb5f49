package app.tolka.keyboard.suggestions

import app.tolka.keyboard.input.InputEnvironment
import app.tolka.keyboard.input.KeyPoint
import app.tolka.tool.MemoryStorage
import app.tolka.tool.repositoryDataFiles
import org.junit.Assert.assertEquals
import org.junit.Test

class SpellerTest {
    private val keyCenters = mapOf("g" to KeyPoint(5.0, 1.5), "h" to KeyPoint(6.0, 1.5), "n" to KeyPoint(7.0, 2.5))

    private fun correctHame(firstTouch: KeyPoint): String {
        val speller = Speller(Vocabulary(InputEnvironment("en", repositoryDataFiles, MemoryStorage())), keyCenters)
        val touches = listOf(KeyPosition(firstTouch), null, null, null)
        return speller.suggest(WordToken.parse("hame", emptyList()), touches).words.first()
    }

    @Test
    fun prefersTheKeyLeftOfAnOffCenterTouch() = assertEquals("game", correctHame(KeyPoint(5.6, 1.5)))

    @Test
    fun prefersTheKeyBelowAnOffCenterTouch() = assertEquals("name", correctHame(KeyPoint(6.4, 1.9)))
}
