package app.tolka.keyboard.japanese

import app.tolka.keyboard.storage.PrivateStorage

/** The text last chosen for each reading. Stored as a version line, then `reading TAB text`, oldest first. */
internal class ConversionHistory(private val storage: PrivateStorage) {
    private val textByReading = LinkedHashMap<String, String>()
    private var hasChanges = false

    init {
        for (line in storage.read(FILE_NAME).orEmpty().split('\n').drop(1)) {
            val fields = line.split('\t')
            if (fields.size == 2) textByReading[fields[0]] = fields[1]
        }
    }

    fun getText(reading: String): String? = textByReading[reading]

    /** Returns the texts whose reading is longer than, and begins with, [prefix], newest first. */
    fun findCompletions(prefix: String): List<String> =
        textByReading.filterKeys { it.length > prefix.length && it.startsWith(prefix) }.values.toList().asReversed()

    /** Learns [conversion] of [reading] as a whole, and those of its words that differ from their readings. */
    fun learn(reading: String, conversion: Conversion) {
        val words = conversion.words.filter { it.reading.length > 1 && it.text != it.reading }
        for (phrase in words + Phrase(reading, conversion.text)) {
            // Text with digits can be a phone or card number.
            if (phrase.reading.length > MAX_READING_LENGTH || phrase.reading.any { it in '0'..'9' }) continue
            textByReading.remove(phrase.reading)
            textByReading[phrase.reading] = phrase.text
            if (textByReading.size > MAX_ENTRY_COUNT) textByReading.remove(textByReading.keys.first())
            hasChanges = true
        }
    }

    fun save() {
        if (!hasChanges) return
        storage.write(FILE_NAME, VERSION_LINE + textByReading.entries.joinToString("") { "\n${it.key}\t${it.value}" })
        hasChanges = false
    }

    private companion object {
        const val FILE_NAME = "ja-conversions.tsv"
        const val VERSION_LINE = "version\t1"
        const val MAX_ENTRY_COUNT = 3000
        const val MAX_READING_LENGTH = 20
    }
}
