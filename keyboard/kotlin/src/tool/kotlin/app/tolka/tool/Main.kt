package app.tolka.tool

import kotlin.system.exitProcess

private val commands: Map<String, (List<String>) -> Unit> =
    mapOf(
        "benchmark" to ::runBenchmarkCommand,
        "evaluate" to ::runEvaluateCommand,
        "viewer" to ::runViewerCommand,
    )

fun main(arguments: Array<String>) {
    val command = commands[arguments.firstOrNull()]
    if (command == null) {
        System.err.println("The first argument must be one of: ${commands.keys.sorted().joinToString()}")
        exitProcess(2)
    }
    command(arguments.drop(1))
}
