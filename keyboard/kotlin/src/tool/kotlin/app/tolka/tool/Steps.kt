package app.tolka.tool

import app.tolka.keyboard.render.Point
import app.tolka.keyboard.touch.TouchPhase
import app.tolka.shared.SharedStore
import com.google.gson.JsonObject

/** Performs one step of a test vector. keyboard/test-vectors/README.md lists the steps. */
fun KeyboardDriver.runStep(step: JsonObject) {
    val (name, value) = step.entrySet().first { it.key !in listOf("direction", "x", "y", "index", "action") }
    when (name) {
        "type" -> type(value.asString)

        "press" -> press(value.asString)

        "flick" -> flick(value.asString, parseEnum(step["direction"].asString))

        "down" -> touchDown(value.asString)

        "move" -> touchMove(value.asString, gson.fromJson(step, Point::class.java))

        "up" -> touchUp(value.asString)

        "cancel" -> touchUp(value.asString, TouchPhase.CANCEL)

        "pick" -> pick(value.asString)

        "wait" -> host.advanceTime(value.asLong)

        "activate" -> activate(value.asString, step["action"]?.asString)

        "setTextSilently" -> textField.setText(value.asString)

        "setText" -> {
            textField.setText(value.asString)
            keyboard.handleFieldChange()
        }

        "select" -> {
            textField.select(value.asJsonArray[0].asInt, value.asJsonArray[1].asInt)
            keyboard.handleFieldChange()
        }

        "focus" -> keyboard.startInput(gson.fromJson(value, FieldScenario::class.java).traits)

        "setOnline" -> keyboard.setOnline(value.asBoolean)

        "setPrefs" -> store.documents.publish(SharedStore.PREFS, store.readPrefs(), value)

        "signIn" -> store.documents.publish(SharedStore.STATE, readStateFixture())

        "signOut" -> store.documents.remove(SharedStore.STATE)

        "respond" -> (api as ScriptedApi).let {
            it.respond(value.asJsonObject, step["index"]?.asInt ?: it.requests.lastIndex)
        }

        "reopen" -> reopen()

        else -> error("step $step is not known")
    }
}

private fun KeyboardDriver.activate(target: String, actionLabel: String?) {
    val node = keyboard.accessibilityNodes.first { it.id == findControl(target).id }
    keyboard.activateNode(node.id, actionLabel?.let(node.actions::indexOf))
}
