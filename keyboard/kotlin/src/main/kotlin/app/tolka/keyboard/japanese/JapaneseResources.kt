package app.tolka.keyboard.japanese

import app.tolka.keyboard.input.InputEnvironment
import app.tolka.keyboard.storage.DataFiles
import app.tolka.keyboard.storage.readText
import com.google.gson.JsonElement
import com.google.gson.JsonParser

/** The tables and learned data of the Japanese input method. */
internal class JapaneseResources(environment: InputEnvironment) {
    val dictionary = JapaneseDictionary(environment.dataFiles)
    val associations = WordAssociations(environment.dataFiles)
    val slurFilter = JapaneseSlurFilter(environment.dataFiles)
    val kanaCycles = KanaCycles(environment.dataFiles)
    val history = ConversionHistory(environment.storage)

    /** Null on the 12-key layout, where Latin letters stay as typed. */
    val romajiTable = if ("a" in environment.keyCenters) RomajiTable(environment.dataFiles) else null
}

internal fun DataFiles.readJapaneseTable(name: String): JsonElement = JsonParser.parseString(readText("japanese/$name"))
