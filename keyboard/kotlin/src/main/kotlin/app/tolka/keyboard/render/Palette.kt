package app.tolka.keyboard.render

/** One theme of keyboard/data/colors.json. */
internal class Palette(private val colors: Map<String, String>) {
    val background = parseColor("background")
    val key = parseColor("key")
    val functionKey = parseColor("functionKey")
    val pressedKey = parseColor("pressedKey")
    val keyShadow = parseColor("keyShadow")
    val popup = parseColor("popup")
    val border = parseColor("border")
    val outline = parseColor("outline")
    val text = parseColor("text")
    val textSecondary = parseColor("textSecondary")
    val textDisabled = parseColor("textDisabled")
    val primary = parseColor("primary")
    val onPrimary = parseColor("onPrimary")
    val primaryContainer = parseColor("primaryContainer")
    val warning = parseColor("warning")
    val warningSurface = parseColor("warningSurface")
    val warningBorder = parseColor("warningBorder")

    private fun parseColor(name: String): Int = colors.getValue(name).replace("#", "FF").toLong(16).toInt()
}
