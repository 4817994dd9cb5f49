package app.tolka.keyboard

import app.tolka.keyboard.storage.readText
import app.tolka.tool.KeyboardDriver
import app.tolka.tool.Scenario
import app.tolka.tool.gson
import app.tolka.tool.keyboardDirectory
import app.tolka.tool.runStep
import com.google.gson.JsonObject
import com.google.gson.JsonParser
import org.junit.Assert.assertEquals
import org.junit.Test
import org.junit.runner.RunWith
import org.junit.runners.Parameterized
import java.io.File

/** Runs each vector of the JSON files in keyboard/test-vectors. */
@RunWith(Parameterized::class)
class VectorTest(private val name: String, private val vector: JsonObject) {
    @Test
    fun meetsItsExpectations() {
        val driver = KeyboardDriver(gson.fromJson(vector, Scenario::class.java))

        val mismatches = vector["steps"].asJsonArray.flatMapIndexed { index, step ->
            driver.runOrCheck(step.asJsonObject).map { "step $index, $it" }
        }

        assertEquals(name, emptyList<String>(), mismatches)
    }

    private fun KeyboardDriver.runOrCheck(step: JsonObject): List<String> {
        if (step.has("expect")) return observe().findMismatches(step["expect"].asJsonObject)
        runStep(step)
        return emptyList()
    }

    companion object {
        @JvmStatic
        @Parameterized.Parameters(name = "{0}")
        fun listVectors(): List<Array<Any>> {
            val files = File(keyboardDirectory, "test-vectors").listFiles { file -> file.extension == "json" }
            return files.orEmpty().sorted().flatMap { file ->
                JsonParser.parseString(file.readText()).asJsonObject["vectors"].asJsonArray.map {
                    arrayOf("${file.nameWithoutExtension}: ${it.asJsonObject["name"].asString}", it.asJsonObject)
                }
            }
        }
    }
}
