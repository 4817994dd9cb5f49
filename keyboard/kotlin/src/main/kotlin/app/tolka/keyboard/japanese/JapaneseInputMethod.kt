package app.tolka.keyboard.japanese

import app.tolka.keyboard.input.InputEnvironment
import app.tolka.keyboard.input.InputMethod

class JapaneseInputMethod(
    private val environment: InputEnvironment,
) : InputMethod
