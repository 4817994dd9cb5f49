package app.tolka.keyboard

import app.tolka.keyboard.render.Label
import app.tolka.tool.KeyboardDriver
import app.tolka.tool.ScriptedApi
import app.tolka.tool.gson
import com.google.gson.JsonElement
import com.google.gson.JsonObject
import com.google.gson.JsonParser

/** Returns everything that an `expect` step of a test vector can name. */
internal fun KeyboardDriver.observe(): JsonObject {
    val requests = (api as? ScriptedApi)?.requests.orEmpty()
    val inboxNames = store.documents.listNames().filter { it.startsWith("inbox-") }
    val drawnText = keyboard.renderModel.layers.flatMap { it.shapes }.filterIsInstance<Label>().map { it.text }
    val observation = mapOf(
        "text" to fieldText,
        "cursor" to textField.selectionStart,
        "composingText" to composition.text,
        "candidates" to composition.candidates.map { it.text },
        "labels" to keyboard.accessibilityNodes.map { it.label },
        "drawnText" to drawnText,
        "topmostText" to drawnText.lastOrNull(),
        "backgroundColor" to "#%06X".format(keyboard.renderModel.backgroundColor and 0xFFFFFF),
        "height" to keyboard.renderModel.height,
        "requests" to requests,
        "requestCount" to requests.size,
        "lastRequest" to requests.lastOrNull(),
        "historyRows" to inboxNames.map { JsonParser.parseString(store.documents.read(it)).asJsonObject["value"] },
        "prefs" to store.readPrefs(),
        "actionCount" to textField.actionCount,
        "hostEvents" to host.events,
        "clipboardText" to host.clipboardText,
        "hasLearnedData" to learnedDocuments.listNames().any { it != "reset-time" },
    )
    return gson.toJsonTree(observation).asJsonObject
}

/** Returns a description of each entry of [expectation] that this observation does not meet. */
internal fun JsonObject.findMismatches(expectation: JsonObject): List<String> =
    expectation.entrySet().mapNotNull { (key, expected) ->
        val actual = this[key.replace(Regex("^(in|ex)cludes"), "").replaceFirstChar(Char::lowercase)]
        val isMet = when {
            key.startsWith("includes") -> expected.asJsonArray.all(actual.asJsonArray::contains)

            key.startsWith("excludes") -> expected.asJsonArray.none(actual.asJsonArray::contains)

            key == "candidates" -> actual.asJsonArray.take(maxOf(1, expected.asJsonArray.size())) ==
                expected.asJsonArray.toList()

            else -> isSubset(expected, actual)
        }
        "$key: expected $expected, but got $actual".takeIf { !isMet }
    }

private fun isSubset(expected: JsonElement, actual: JsonElement?): Boolean = when {
    actual == null -> false

    expected.isJsonObject -> expected.asJsonObject.entrySet().all { isSubset(it.value, actual.asJsonObject[it.key]) }

    expected.isJsonArray ->
        expected.asJsonArray.size() == actual.asJsonArray.size() &&
            expected.asJsonArray.zip(actual.asJsonArray, ::isSubset).all { it }

    else -> expected == actual
}
