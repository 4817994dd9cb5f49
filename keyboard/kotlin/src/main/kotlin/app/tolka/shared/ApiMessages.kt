package app.tolka.shared

data class TranslateRequest(
    val text: String,
    val sourceLang: String = AUTO_LANGUAGE,
    val targetLang: String,
    val kind: String,
    val glossary: List<GlossaryEntry> = emptyList(),
    val isPreview: Boolean = false,
    val canStoreText: Boolean = false,
)

data class TranslateResponse(
    val resultText: String = "",
    val detectedLang: String? = null,
    val romanization: String? = null,
    val quota: Quota? = null,
    val previewId: String? = null,
)

data class WriteRequest(
    val mode: String,
    val inputText: String,
    val languageCode: String,
    val tone: String? = null,
    val protectedTerms: List<String>? = null,
    val nativeLang: String? = null,
    val canStoreText: Boolean = false,
)

data class WriteResponse(
    val outputs: List<String> = emptyList(),
    val outputTranslations: List<String>? = null,
    val quota: Quota? = null,
)
