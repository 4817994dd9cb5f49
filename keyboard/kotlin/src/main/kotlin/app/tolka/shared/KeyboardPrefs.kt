package app.tolka.shared

import com.google.gson.annotations.SerializedName

enum class VietnameseMethod {
    @SerializedName("telex")
    TELEX,

    @SerializedName("vni")
    VNI,
}

enum class TonePlacement {
    @SerializedName("modern")
    MODERN,

    @SerializedName("traditional")
    TRADITIONAL,
}

/** The settings that both the app and the keyboard may change. */
data class KeyboardPrefs(
    val enabledLayouts: List<String> = listOf("en"),
    val activeLayout: String = "en",
    val translateOn: Boolean = false,
    /** Null follows [SharedState.frequentLang]. */
    val targetLang: String? = null,
    val vietnameseMethod: VietnameseMethod = VietnameseMethod.TELEX,
    val tonePlacement: TonePlacement = TonePlacement.MODERN,
    val isAutocorrectEnabled: Boolean = true,
    val isHapticsEnabled: Boolean = true,
    val isSoundEnabled: Boolean = false,
    val isBackTranslationEnabled: Boolean = false,
    /** The keyboard erases its learned words when this differs from the value stored with them. */
    val learnedWordsResetAtMs: Long = 0,
)
