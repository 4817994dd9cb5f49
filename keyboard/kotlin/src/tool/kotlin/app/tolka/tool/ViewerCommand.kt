package app.tolka.tool

import app.tolka.keyboard.render.Point
import app.tolka.shared.HttpTolkaApi
import app.tolka.shared.SharedStore
import com.google.gson.JsonObject
import com.google.gson.JsonParser
import java.util.concurrent.LinkedBlockingQueue
import java.util.concurrent.TimeUnit
import kotlin.concurrent.thread
import kotlin.system.exitProcess

private const val TICK_INTERVAL_MS = 16L

private class TouchMessage(val phase: String, val pointerId: Int, val x: Double, val y: Double)

/**
 * Serves dev/keyboard: reads one JSON message a line from stdin, and writes one frame a line to stdout.
 * A message is `{open: scenario, credentials?}`, `{touch}` or a test vector step. Without credentials the server is
 * scripted.
 */
fun runViewerCommand(arguments: List<String>) {
    require(arguments.isEmpty()) { "viewer takes no arguments, but got $arguments" }
    Viewer().run()
}

private class Viewer {
    private val mainQueue = LinkedBlockingQueue<Runnable>()
    private var driver = KeyboardDriver(Scenario())
    private var messageId: String? = null

    fun run() {
        thread(isDaemon = true) {
            System.`in`.bufferedReader().forEachLine { line ->
                mainQueue.add { handleMessage(JsonParser.parseString(line).asJsonObject) }
            }
            exitProcess(0)
        }
        var previousTimeMs = System.currentTimeMillis()
        while (true) {
            val task = mainQueue.poll(TICK_INTERVAL_MS, TimeUnit.MILLISECONDS)
            val timeMs = System.currentTimeMillis()
            driver.host.advanceTime(timeMs - previousTimeMs)
            previousTimeMs = timeMs
            val error = runCatching { task?.run() }.exceptionOrNull()
            if (driver.host.needsRender) writeFrame(error?.toString())
        }
    }

    private fun handleMessage(message: JsonObject) {
        messageId = message.remove("id")?.asString
        driver.host.needsRender = true
        when {
            message.has("open") ->
                open(gson.fromJson(message["open"], Scenario::class.java), message["credentials"] as? JsonObject)

            message.has("touch") -> gson.fromJson(message["touch"], TouchMessage::class.java).let {
                driver.keyboard.handleTouch(parseEnum(it.phase), it.pointerId, Point(it.x, it.y))
            }

            else -> driver.runStep(message)
        }
    }

    private fun open(scenario: Scenario, credentials: JsonObject?) {
        if (credentials == null) {
            driver = KeyboardDriver(scenario)
        } else {
            val store = scenario.createStore(MemoryStorage().apply { publish(SharedStore.CREDENTIALS, credentials) })
            driver = KeyboardDriver(scenario, store, HttpTolkaApi(store, mainQueue::add))
        }
    }

    private fun writeFrame(error: String?) {
        val textField = driver.textField
        val frame = mapOf(
            "id" to messageId,
            "error" to error,
            "model" to driver.keyboard.renderModel,
            "nodes" to driver.keyboard.accessibilityNodes,
            "field" to
                mapOf(
                    "text" to textField.text,
                    "cursor" to textField.selectionStart,
                    "composingLength" to textField.composingLength,
                ),
        )
        driver.host.needsRender = false
        System.out.write("${gson.toJson(frame)}\n".toByteArray())
        System.out.flush()
    }
}
