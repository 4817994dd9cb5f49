package app.tolka.tool

import app.tolka.keyboard.Display
import app.tolka.keyboard.editing.FieldTraits
import app.tolka.keyboard.storage.readText
import app.tolka.shared.DocumentStore
import app.tolka.shared.GlossaryEntry
import app.tolka.shared.KeyboardPrefs
import app.tolka.shared.SharedStore
import com.google.gson.JsonObject
import com.google.gson.JsonParser
import java.io.File

class FieldScenario(
    val text: String = "",
    val textAfterCursor: String = "",
    val type: String = "text",
    val capitalization: String = "none",
    val action: String = "newline",
    val allowsSuggestions: Boolean = true,
    val isIncognito: Boolean = false,
    val showsLastLineOnly: Boolean = false,
) {
    val traits: FieldTraits
        get() = FieldTraits(
            parseEnum(type),
            parseEnum(capitalization),
            parseEnum(action),
            allowsSuggestions,
            isIncognito,
        )
}

/** The starting state of a test vector. [prefs] and [state] override fields of KeyboardPrefs and SharedState. */
class Scenario(
    val layout: String = "en",
    val prefs: JsonObject = JsonObject(),
    val state: JsonObject = JsonObject(),
    val glossaryTerms: List<String> = emptyList(),
    val field: FieldScenario = FieldScenario(),
    val display: Display = Display(width = 390.0),
    val hasFullAccess: Boolean = true,
    val isSignedOut: Boolean = false,
    val clipboardText: String? = null,
    /** Noon UTC on 2030-01-01. */
    val timeMs: Long = 1_893_499_200_000,
) {
    fun createStore(secrets: DocumentStore = MemoryStorage()): SharedStore {
        val documents = MemoryStorage()
        val glossary = glossaryTerms.map { GlossaryEntry("en", "es", it, it) }
        if (!isSignedOut) {
            documents.publish(SharedStore.STATE, readStateFixture(), mapOf("glossary" to glossary), state)
        }
        documents.publish(
            SharedStore.PREFS,
            KeyboardPrefs(enabledLayouts = listOf(layout), activeLayout = layout),
            prefs,
        )
        return SharedStore(documents, secrets)
    }
}

internal fun readStateFixture(): JsonObject {
    val document = JsonParser.parseString(File(keyboardDirectory, "test-vectors/shared/state.json").readText())
    return document.asJsonObject.getAsJsonObject("value")
}

/** Writes a document as the app does. Later [values] override the fields of earlier ones. */
fun DocumentStore.publish(name: String, vararg values: Any) {
    val value = JsonObject()
    values.flatMap { gson.toJsonTree(it).asJsonObject.entrySet() }.forEach { (key, field) -> value.add(key, field) }
    write(name, gson.toJson(mapOf("version" to SharedStore.VERSION, "value" to value)))
}

/** Parses the lower camel case [name] of an enum constant. */
internal inline fun <reified Value : Enum<Value>> parseEnum(name: String): Value =
    enumValueOf(name.replace(Regex("[A-Z]"), "_$0").uppercase())
