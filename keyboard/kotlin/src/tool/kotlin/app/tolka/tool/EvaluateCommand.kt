package app.tolka.tool

import java.io.File

private const val MAX_CANDIDATE_COUNT = 10

/**
 * `evaluate LAYOUT_ID telex|vni text|candidates INPUT_FILE OUTPUT_FILE` types each input line into an empty field.
 * It writes one line for each: the text after a space, or the candidates, best first and tab-separated.
 */
fun runEvaluateCommand(arguments: List<String>) {
    require(arguments.size == 5) { "usage: evaluate LAYOUT_ID telex|vni text|candidates INPUT_FILE OUTPUT_FILE" }
    val (layoutId, vietnameseMethod, outputKind, inputPath, outputPath) = arguments
    val driver = KeyboardDriver(layoutId, usesVni = vietnameseMethod == "vni")
    val lines = File(inputPath).readLines().map { input ->
        driver.restart()
        driver.type(input)
        if (outputKind == "text") commitText(driver) else joinCandidates(driver)
    }
    File(outputPath).writeText(lines.joinToString("") { it + "\n" })
}

private fun commitText(driver: KeyboardDriver): String {
    driver.type(" ")
    return driver.fieldText.removeSuffix(" ")
}

/** Each candidate follows the text that was committed while typing. */
private fun joinCandidates(driver: KeyboardDriver): String {
    val committedText = driver.fieldText.removeSuffix(driver.composition.text)
    return driver.composition.candidates.take(MAX_CANDIDATE_COUNT).joinToString("\t") { committedText + it.text }
}
