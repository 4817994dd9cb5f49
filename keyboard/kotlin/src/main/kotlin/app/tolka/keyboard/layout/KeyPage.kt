package app.tolka.keyboard.layout

import app.tolka.keyboard.editing.FieldType

internal enum class Page {
    LETTERS,
    SYMBOLS,
    MORE_SYMBOLS,
    NUMBER,
    PHONE,
    ;

    val isNumberPad: Boolean get() = this == NUMBER || this == PHONE
}

/**
 * Everything that decides which keys are shown.
 *
 * @property latinLayout the layout whose letters replace those of [layout], or null.
 */
internal data class KeyPage(
    val layout: Layout,
    val page: Page = Page.LETTERS,
    val latinLayout: Layout? = null,
    val fieldType: FieldType = FieldType.TEXT,
    val hasGlobeKey: Boolean = false,
    val hasDigitRow: Boolean = false,
) {
    private val keyLayout = latinLayout ?: layout
    private val isAddress = fieldType == FieldType.EMAIL || fieldType == FieldType.URL
    val isGrid = page.isNumberPad || (page == Page.LETTERS && keyLayout.isGrid)

    fun buildRows(pages: SharedPages): List<List<Key>> {
        val rows =
            when (page) {
                Page.LETTERS -> listOfNotNull(pages.digitRow.takeIf { hasDigitRow }) + keyLayout.rows
                Page.SYMBOLS -> pages.symbols
                Page.MORE_SYMBOLS -> pages.moreSymbols
                Page.NUMBER -> pages.number
                Page.PHONE -> pages.phone
            }
        val bottomRows = if (isGrid) emptyList() else listOf(getBottomRow())
        return (rows.map(::splitItems) + bottomRows).mapIndexed { rowIndex, tokens ->
            val isShared = !page.isNumberPad && (page != Page.LETTERS || rowIndex == rows.size)
            tokens.map { createKey(if (isShared) keyLayout.symbolReplacements[it] ?: it else it, pages) }
        }
    }

    private fun getBottomRow(): List<String> {
        val hasScriptKey = layout.needsLatinPage && fieldType.usesInputMethod && (isAddress || latinLayout != null)
        val punctuation =
            when {
                fieldType == FieldType.EMAIL -> "@"
                fieldType == FieldType.URL -> "/"
                hasGlobeKey || page != Page.LETTERS -> null
                else -> ","
            }
        return listOfNotNull(
            if (page == Page.LETTERS) "{symbols}" else "{letters}",
            "{globe}".takeIf { hasGlobeKey },
            if (hasScriptKey && page == Page.LETTERS) "{latin}" else "{emoji}".takeIf { fieldType == FieldType.TEXT },
            punctuation,
            "{space}",
            ".".takeIf { page != Page.SYMBOLS },
            "{enter}",
        )
    }

    private fun createKey(token: String, pages: SharedPages): Key {
        val function = if (token.length > 1) KeyFunction.entries.find { token == "{${it.id}}" } else null
        if (function == KeyFunction.GLOBE && !hasGlobeKey) return Key(KeyFunction.EMOJI)
        if (function != null) return Key(function)
        if (page.isNumberPad) {
            val hint = if (page == Page.PHONE) pages.phoneHints[token] else null
            return Key(token, hint = hint, alternates = splitItems(pages.numberPadAlternates[token]))
        }
        val ownAlternates = if (token == "." && isAddress) pages.domainAlternates else keyLayout.alternates[token]
        val alternates = splitItems(ownAlternates ?: pages.alternates[token])
        if (!isGrid) return Key(token, alternates = alternates)
        return Key(
            text = token,
            label = layout.labels[token],
            flicks = splitItems(layout.flicks[token]),
            multiTapCycle = splitItems(layout.multiTapCycles[token]),
        )
    }
}
