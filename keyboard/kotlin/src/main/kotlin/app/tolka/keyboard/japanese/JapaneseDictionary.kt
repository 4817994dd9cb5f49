package app.tolka.keyboard.japanese

import app.tolka.keyboard.storage.DataFiles
import java.nio.ByteOrder

/** The class of the start and the end of the text. */
internal const val BOUNDARY_CLASS = 0

/** Returns the dictionary's one-byte code of [character], or 0 when no reading contains it. */
internal fun getReadingCode(character: Char): Int = if (character in '\u3001'..'\u30ff') character - '\u3000' else 0

/** A lexicon entry. Costs are -500 ln(probability). */
internal class DictionaryEntry(val leftClass: Int, val rightClass: Int, val cost: Int, val textOffset: Int)

/** Reads japanese/dictionary.bin in place. keyboard/tools/japanese/encodeDictionary.mjs defines the format. */
internal class JapaneseDictionary(dataFiles: DataFiles) {
    private val bytes = checkNotNull(dataFiles.map(PATH)) { "$PATH is missing" }.order(ByteOrder.LITTLE_ENDIAN)
    private val classCount = readHeader(1)
    val recordCount = readHeader(2)
    val nounClass = readHeader(3)
    val numberClass = readHeader(4)
    val symbolClass = readHeader(5)
    val fullStopClass = readHeader(6)
    val openingBracketClass = readHeader(7)
    val closingBracketClass = readHeader(8)
    private val segmentFlags = readHeader(9)
    private val connectionCosts = readHeader(10)
    private val katakanaCosts = readHeader(11)
    private val predictionCosts = readHeader(12)
    private val characters = readHeader(13)
    private val classPairs = readHeader(14)
    private val recordOffsets = readHeader(15)
    private val records = readHeader(16)

    init {
        check(readHeader(0) == FORMAT_VERSION) { "$PATH has version ${readHeader(0)}; expected $FORMAT_VERSION" }
    }

    fun getConnectionCost(rightClass: Int, nextLeftClass: Int): Int =
        readUInt8(connectionCosts + nextLeftClass * classCount + rightClass) * COST_STEP

    fun isSegmentBoundary(rightClass: Int, nextLeftClass: Int): Boolean =
        readUInt8(segmentFlags + rightClass) and JOINS_NEXT == 0 &&
            readUInt8(segmentFlags + nextLeftClass) and JOINS_PREVIOUS == 0

    /** The cost of [nextCode] after [code] in a katakana word; code 0 is the start or end of the word. */
    fun getKatakanaCost(code: Int, nextCode: Int): Int = readUInt8(katakanaCosts + code * 256 + nextCode) * COST_STEP

    /** Returns the records of [range], which share their first [depth] codes, whose next code is [code]. */
    fun narrowRecords(range: IntRange, depth: Int, code: Int): IntRange {
        val first = findFirstRecord(range, depth, code)
        return first until findFirstRecord(first..range.last, depth, code + 1)
    }

    fun getReadingLength(record: Int): Int = readUInt8(getRecordOffset(record))

    /** Returns the best standalone entry of [record], then its other entries up to [maxCost] in ascending cost. */
    fun readEntries(record: Int, maxCost: Int): List<DictionaryEntry> {
        val entries = ArrayList<DictionaryEntry>()
        var offset = getRecordOffset(record) + 1 + getReadingLength(record)
        val endOffset = getRecordOffset(record + 1)
        while (offset < endOffset && (entries.isEmpty() || readUInt16(offset + 2) <= maxCost)) {
            val classPair = classPairs + 4 * readUInt16(offset)
            val cost = readUInt16(offset + 2)
            entries.add(DictionaryEntry(readUInt16(classPair), readUInt16(classPair + 2), cost, offset + 4))
            offset += 5 + readUInt8(offset + 4)
        }
        return entries
    }

    fun readText(entry: DictionaryEntry): String = buildString {
        var offset = entry.textOffset + 1
        val endOffset = offset + readUInt8(entry.textOffset)
        while (offset < endOffset) {
            val byte = readUInt8(offset++)
            val isKana = byte >= FIRST_KANA_CODE
            append(
                if (isKana) '\u3000' + byte else Char(readUInt16(characters + 2 * (byte * 256 + readUInt8(offset++)))),
            )
        }
    }

    /** Returns the [limit] records of [range] with the lowest prediction cost, best first. */
    fun findPredictedRecords(range: IntRange, limit: Int): List<Int> {
        val best = ArrayList<Int>()
        var costLimit = NEVER_PREDICTED
        for (record in range) {
            val cost = readUInt8(predictionCosts + record)
            if (cost >= costLimit) continue
            best.add(best.count { readUInt8(predictionCosts + it) <= cost }, record)
            if (best.size > limit) costLimit = readUInt8(predictionCosts + best.removeAt(limit))
        }
        return best
    }

    private fun findFirstRecord(range: IntRange, depth: Int, minCode: Int): Int {
        var low = range.first
        var high = range.last + 1
        while (low < high) {
            val middle = (low + high) / 2
            val offset = getRecordOffset(middle)
            if (readUInt8(offset) > depth &&
                readUInt8(offset + 1 + depth) >= minCode
            ) {
                high = middle
            } else {
                low = middle + 1
            }
        }
        return low
    }

    private fun getRecordOffset(record: Int) = records + bytes.getInt(recordOffsets + 4 * record)

    private fun readHeader(index: Int) = bytes.getInt(4 * index)

    private fun readUInt8(offset: Int) = bytes.get(offset).toInt() and 0xff

    private fun readUInt16(offset: Int) = bytes.getChar(offset).code

    private companion object {
        const val PATH = "japanese/dictionary.bin"
        const val FORMAT_VERSION = 1
        const val COST_STEP = 64
        const val JOINS_PREVIOUS = 1
        const val JOINS_NEXT = 2
        const val FIRST_KANA_CODE = 0x40
        const val NEVER_PREDICTED = 255
    }
}
