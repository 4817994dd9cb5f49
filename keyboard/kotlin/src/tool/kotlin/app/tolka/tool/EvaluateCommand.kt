package app.tolka.tool

fun runEvaluateCommand(arguments: List<String>) {
    error("evaluate has no task for arguments $arguments")
}
