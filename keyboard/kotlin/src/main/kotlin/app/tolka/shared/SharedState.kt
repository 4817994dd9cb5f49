package app.tolka.shared

/** `tokenUrl` is the Secure Token endpoint, including the API key. */
data class Endpoints(val functionsUrl: String, val tokenUrl: String)

/** `name` is in the interface language. */
data class Language(val code: String, val name: String, val nativeName: String, val isRightToLeft: Boolean = false)

data class Credentials(val userId: String, val refreshToken: String)

/** What the app publishes for its extensions. Only the app writes it. */
data class SharedState(
    val installationId: String = "",
    val userId: String = "",
    val endpoints: Endpoints = Endpoints("", ""),
    val nativeLang: String = "en",
    val frequentLang: String = "es",
    val recentLangs: List<String> = emptyList(),
    val interfaceLang: String = "en",
    /** The languages that the configured engines serve. */
    val languages: List<Language> = emptyList(),
    val isHistoryEnabled: Boolean = false,
    val plan: String = "free",
    val planRenewsAtMs: Long? = null,
    val quota: Quota? = null,
    /** The enabled entries. */
    val glossary: List<GlossaryEntry> = emptyList(),
) {
    fun getLanguage(code: String): Language? = languages.find { it.code == code }

    fun isPro(timeMs: Long): Boolean = plan == "pro" && (planRenewsAtMs ?: 0) > timeMs

    fun getTranslationsUsed(timeMs: Long): Int = getCurrentQuota(timeMs)?.translationsUsed ?: 0

    fun getWriteToolsUsed(timeMs: Long): Int = getCurrentQuota(timeMs)?.writeToolsUsed ?: 0

    fun hasTranslationsLeft(timeMs: Long): Boolean =
        isPro(timeMs) || getTranslationsUsed(timeMs) < Limits.FREE_TRANSLATIONS_PER_DAY

    fun hasWriteToolsLeft(timeMs: Long): Boolean =
        isPro(timeMs) || getWriteToolsUsed(timeMs) < Limits.FREE_WRITE_TOOLS_PER_DAY

    private fun getCurrentQuota(timeMs: Long): Quota? = quota?.takeIf { it.day == getDayKey(timeMs) }
}
