package app.tolka.keyboard.korean

import app.tolka.keyboard.input.InputEnvironment
import app.tolka.keyboard.input.InputMethod

class KoreanInputMethod(
    private val environment: InputEnvironment,
) : InputMethod
