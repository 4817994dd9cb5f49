package app.tolka.keyboard

import app.tolka.keyboard.editing.TextField

/** The platform services that a shell provides. The core is used on the main thread only. */
interface KeyboardHost {
    val textField: TextField

    /** False on iOS until the user allows Full access. */
    val hasFullAccess: Boolean

    /** The system's BCP-47 language tag, used until the app has published its own. */
    val locale: String

    /** Milliseconds since the Unix epoch. */
    fun getTimeMs(): Long

    /** Runs [action] on the main thread after [delayMs]. */
    fun schedule(delayMs: Long, action: () -> Unit)

    /** The render model changed, and with it possibly the keyboard's height. */
    fun requestRender()

    fun playHaptic()

    fun playSound(sound: KeySound)

    /** Speaks [text] when a screen reader is running. */
    fun announce(text: String)

    /** Called only when the user asks. Returns null for content that is marked sensitive. */
    fun readClipboardText(): String?

    fun writeClipboardText(text: String)

    fun switchToNextKeyboard()

    /** Whether the system font has a glyph for [emoji]. */
    fun canDrawEmoji(emoji: String): Boolean = true
}

enum class KeySound { CHARACTER, DELETE, SPACE, ENTER, MODIFIER }

/**
 * How the keyboard is displayed. [width] is in density-independent points, like all frames and touch positions.
 *
 * @property needsGlobeKey whether the keyboard must offer a way to the system's next keyboard.
 */
data class Display(
    val width: Double,
    val isLandscape: Boolean = false,
    val isDark: Boolean = false,
    val needsGlobeKey: Boolean = false,
)
