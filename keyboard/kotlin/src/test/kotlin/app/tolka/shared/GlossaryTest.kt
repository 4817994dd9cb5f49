package app.tolka.shared

import app.tolka.shared.support.getRepositoryFile
import com.google.gson.Gson
import org.junit.Assert.assertEquals
import org.junit.Test

class GlossaryTest {
    private class Vector(val name: String, val text: String, val terms: List<String>, val expectedTerms: List<String>)

    private fun createEntry(sourceTerm: String, sourceLang: String = "en") =
        GlossaryEntry(sourceLang, "de", sourceTerm, "Begriff")

    @Test
    fun `passes the shared vectors`() {
        val json = getRepositoryFile("keyboard/test-vectors/shared/glossary.json").readText()
        for (vector in Gson().fromJson(json, Array<Vector>::class.java)) {
            val entries = Glossary(vector.terms.map(::createEntry)).findMatchingEntries(vector.text, "de")
            assertEquals(vector.name, vector.expectedTerms, entries.map { it.sourceTerm })
        }
    }

    @Test
    fun `ignores entries of another target language`() {
        assertEquals(0, Glossary(listOf(createEntry("deck"))).findMatchingEntries("deck", "ja").size)
    }

    @Test
    fun `keeps the same term of each source language`() {
        val entries = listOf(createEntry("chat", "en"), createEntry("chat", "fr"))

        assertEquals(entries, Glossary(entries).findMatchingEntries("le chat", "de"))
    }
}
