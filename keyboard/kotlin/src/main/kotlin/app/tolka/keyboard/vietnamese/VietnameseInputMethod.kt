package app.tolka.keyboard.vietnamese

import app.tolka.keyboard.input.InputEnvironment
import app.tolka.keyboard.input.InputMethod

class VietnameseInputMethod(
    private val environment: InputEnvironment,
) : InputMethod
