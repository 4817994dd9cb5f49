package app.tolka.keyboard

import app.tolka.shared.AUTO_LANGUAGE
import app.tolka.shared.Glossary
import app.tolka.shared.KeyboardPrefs
import app.tolka.shared.SharedState
import app.tolka.shared.SharedStore

/** The keyboard's copy of what it shares with the app, so that a key press reads no file. */
internal class Settings(val store: SharedStore, private val data: KeyboardData, private val host: KeyboardHost) {
    private var locale: String? = null
    private var strings = emptyMap<String, String>()

    var prefs = KeyboardPrefs()
        private set

    /** Null until the app has finished setup, and while nobody is signed in. */
    var state: SharedState? = null
        private set
    var glossary = Glossary(emptyList())
        private set
    var hasTranslationsLeft = true
        private set

    val targetLang: String get() = prefs.targetLang ?: state?.frequentLang.orEmpty()
    val nativeLang: String get() = state?.nativeLang.orEmpty()
    val canStoreText: Boolean get() = state?.isHistoryEnabled == true
    val glossaryTerms: List<String> get() = state?.glossary.orEmpty().flatMap {
        listOf(it.sourceTerm, it.targetTerm)
    }.distinct()

    fun reload() {
        prefs = store.readPrefs()
        reloadState()
    }

    fun reloadState() {
        val latestState = store.readState()
        if (latestState?.glossary != state?.glossary) glossary = Glossary(latestState?.glossary.orEmpty())
        state = latestState
        hasTranslationsLeft = latestState?.hasTranslationsLeft(host.getTimeMs()) != false
        val latestLocale = latestState?.interfaceLang ?: host.locale
        if (latestLocale != locale) strings = data.loadStrings(latestLocale)
        locale = latestLocale
    }

    fun updatePrefs(change: (KeyboardPrefs) -> KeyboardPrefs) {
        prefs = store.updatePrefs(change)
    }

    /** Returns the string [key], with {0}, {1} and so on replaced by [arguments]. */
    fun getString(key: String, vararg arguments: String): String =
        arguments.foldIndexed(strings.getValue(key)) { index, text, argument -> text.replace("{$index}", argument) }

    fun getLanguageName(code: String): String =
        if (code == AUTO_LANGUAGE) getString("detectLanguage") else state?.getLanguage(code)?.name ?: code
}
