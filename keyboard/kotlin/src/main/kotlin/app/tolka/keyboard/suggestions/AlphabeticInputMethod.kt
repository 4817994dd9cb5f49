package app.tolka.keyboard.suggestions

import app.tolka.keyboard.input.InputEnvironment
import app.tolka.keyboard.input.InputMethod

/** Typing in a language whose keys are its letters. */
class AlphabeticInputMethod(environment: InputEnvironment) : InputMethod by createSession(environment)

private fun createSession(environment: InputEnvironment): InputMethod {
    val vocabulary = Vocabulary(environment)
    return WordSession(vocabulary, Speller(vocabulary, environment.keyCenters)::suggest)
}
