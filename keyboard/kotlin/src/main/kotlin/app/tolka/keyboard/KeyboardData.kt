package app.tolka.keyboard

import app.tolka.keyboard.layout.Layout
import app.tolka.keyboard.layout.SharedPages
import app.tolka.keyboard.render.Palette
import app.tolka.keyboard.storage.DataFiles
import app.tolka.keyboard.storage.readText
import com.google.gson.Gson
import com.google.gson.reflect.TypeToken

internal class EmojiCategory(val id: String, val emoji: String)

internal class EmojiCatalog(val categories: List<EmojiCategory>, val skinTones: Map<String, String>)

/** The parsed JSON files of keyboard/data. */
internal class KeyboardData(val files: DataFiles) {
    private val layouts = mutableMapOf<String, Layout>()

    val pages: SharedPages = decode("pages.json")
    val icons: Map<String, List<List<Double>>> = decode("icons.json")
    val palettes = decode<Map<String, Map<String, String>>>("colors.json").mapValues { Palette(it.value) }
    val emoji: EmojiCatalog by lazy { decode("emoji.json") }
    val defaultLayout: Layout = checkNotNull(findLayout("en")) { "layouts/en.json is missing" }

    /** Returns null for an [id] that this release has no layout for. */
    fun findLayout(id: String): Layout? {
        if (id !in layouts && files.map("layouts/$id.json") != null) layouts[id] = decode("layouts/$id.json")
        return layouts[id]
    }

    /** [locale] is a BCP-47 tag. A language without strings gets English. */
    fun loadStrings(locale: String): Map<String, String> {
        val path = "strings/${locale.substringBefore('-')}.json"
        return decode(if (files.map(path) != null) path else "strings/en.json")
    }

    private inline fun <reified Value> decode(path: String): Value =
        Gson().fromJson(files.readText(path), object : TypeToken<Value>() {}.type)
}
