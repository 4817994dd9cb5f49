package app.tolka.tool

import app.tolka.keyboard.storage.DirectoryDataFiles
import java.io.File

/** The repository's keyboard directory, found from the working directory or one of its ancestors. */
val keyboardDirectory: File =
    generateSequence(File("").absoluteFile) { it.parentFile }
        .map { File(it, "keyboard") }
        .first { File(it, "kotlin").isDirectory }

val repositoryDataFiles = DirectoryDataFiles(File(keyboardDirectory, "data"))
