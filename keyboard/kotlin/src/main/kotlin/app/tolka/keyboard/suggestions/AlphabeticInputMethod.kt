package app.tolka.keyboard.suggestions

import app.tolka.keyboard.input.InputEnvironment
import app.tolka.keyboard.input.InputMethod

class AlphabeticInputMethod(
    private val environment: InputEnvironment,
) : InputMethod
