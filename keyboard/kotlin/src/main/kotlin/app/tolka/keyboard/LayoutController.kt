package app.tolka.keyboard

import app.tolka.keyboard.editing.Editor
import app.tolka.keyboard.editing.FieldType
import app.tolka.keyboard.input.InputContext
import app.tolka.keyboard.input.InputEnvironment
import app.tolka.keyboard.input.InputEvent
import app.tolka.keyboard.input.InputMethod
import app.tolka.keyboard.input.KeyPoint
import app.tolka.keyboard.japanese.JapaneseInputMethod
import app.tolka.keyboard.korean.KoreanInputMethod
import app.tolka.keyboard.layout.KeyPage
import app.tolka.keyboard.layout.LATIN_LABEL
import app.tolka.keyboard.layout.Layout
import app.tolka.keyboard.layout.Page
import app.tolka.keyboard.layout.getKeyCenters
import app.tolka.keyboard.storage.PrivateStorage
import app.tolka.keyboard.suggestions.AlphabeticInputMethod
import app.tolka.keyboard.vietnamese.VietnameseInputMethod
import app.tolka.shared.TonePlacement
import app.tolka.shared.VietnameseMethod

/** The active layout, its visible page and its input method. */
internal class LayoutController(
    private val data: KeyboardData,
    private val settings: Settings,
    private val storage: PrivateStorage,
    private val editor: Editor,
) {
    private var inputMethod: InputMethod? = null
    var enabledLayouts = listOf(data.defaultLayout)
        private set
    var layout = data.defaultLayout
        private set
    var keyCenters = emptyMap<String, KeyPoint>()
        private set
    var page = Page.LETTERS

    /** Whether the English letters are shown in place of the layout's own. */
    var usesLatin = false
        private set

    val usesVni: Boolean
        get() = layout.inputMethod == "vietnamese" && settings.prefs.vietnameseMethod == VietnameseMethod.VNI

    /** The space bar's label. */
    val title: String
        get() = when {
            usesLatin -> LATIN_LABEL
            layout.inputMethod == "vietnamese" -> "${layout.name} · ${if (usesVni) "VNI" else "Telex"}"
            else -> layout.name
        }

    fun getKeyPage(needsGlobeKey: Boolean) = KeyPage(
        layout = layout,
        page = page,
        latinLayout = data.defaultLayout.takeIf { usesLatin },
        fieldType = editor.traits.type,
        hasGlobeKey = needsGlobeKey || enabledLayouts.size > 1,
        hasDigitRow = usesVni,
    )

    /** Applies the current prefs and field. */
    fun start() {
        enabledLayouts =
            settings.prefs.enabledLayouts.mapNotNull(data::findLayout).ifEmpty { listOf(data.defaultLayout) }
        activate(enabledLayouts.find { it.id == settings.prefs.activeLayout } ?: enabledLayouts.first())
    }

    fun select(layout: Layout) {
        editor.send(InputEvent.Commit)
        settings.updatePrefs { it.copy(activeLayout = layout.id) }
        activate(layout)
    }

    fun selectNext() = select(enabledLayouts[(enabledLayouts.indexOf(layout) + 1) % enabledLayouts.size])

    fun toggleLatin() {
        editor.send(InputEvent.Commit)
        usesLatin = !usesLatin
        configureEditor()
    }

    fun warmUp() = editor.warmUp(sampleText = keyCenters.keys.min())

    fun save() {
        inputMethod?.save()
    }

    /** Drops the input method without saving, so that erased words are not written back. */
    fun discardInputMethod() {
        inputMethod = null
    }

    private fun activate(nextLayout: Layout) {
        if (nextLayout.id != layout.id) {
            save()
            inputMethod = null
        }
        layout = nextLayout
        keyCenters = getKeyCenters(layout, data.pages)
        usesLatin = layout.needsLatinPage && editor.traits.type != FieldType.TEXT
        page = when (editor.traits.type) {
            FieldType.NUMBER, FieldType.NUMBER_PASSWORD -> Page.NUMBER
            FieldType.PHONE -> Page.PHONE
            FieldType.ONE_TIME_CODE -> Page.SYMBOLS
            else -> Page.LETTERS
        }
        configureEditor()
    }

    private fun configureEditor() {
        val traits = editor.traits
        val context = InputContext(
            canSuggest = traits.canSuggest,
            canAutocorrect = traits.canSuggest && settings.prefs.isAutocorrectEnabled,
            canLearn = traits.canLearn,
            glossaryTerms = settings.glossaryTerms,
            usesVni = usesVni,
            usesTraditionalTonePlacement = settings.prefs.tonePlacement == TonePlacement.TRADITIONAL,
        )
        val usesInputMethod = traits.type.usesInputMethod && !usesLatin
        if (usesInputMethod && inputMethod == null) inputMethod = createInputMethod()
        editor.configure(if (usesLatin) data.defaultLayout else layout, inputMethod.takeIf { usesInputMethod }, context)
    }

    private fun createInputMethod(): InputMethod {
        val environment = InputEnvironment(layout.languageCode, data.files, storage, keyCenters)
        return when (layout.inputMethod) {
            "japanese" -> JapaneseInputMethod(environment)
            "korean" -> KoreanInputMethod(environment)
            "vietnamese" -> VietnameseInputMethod(environment)
            else -> AlphabeticInputMethod(environment)
        }
    }
}
