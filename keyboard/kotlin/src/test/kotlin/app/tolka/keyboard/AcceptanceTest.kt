package app.tolka.keyboard

import app.tolka.shared.HttpTolkaApi
import app.tolka.shared.support.createEmulatorStore
import app.tolka.tool.KeyboardDriver
import app.tolka.tool.Scenario
import org.junit.Assert.assertEquals
import org.junit.Assert.assertTrue
import org.junit.Test
import java.util.concurrent.LinkedBlockingQueue
import java.util.concurrent.TimeUnit

/** The keyboard with the real API client, against the Firebase emulators. */
class AcceptanceTest {
    private val callbacks = LinkedBlockingQueue<Runnable>()
    private val store = createEmulatorStore().apply { updatePrefs { it.copy(translateOn = true, targetLang = "es") } }
    private val driver =
        KeyboardDriver(Scenario(timeMs = System.currentTimeMillis()), store, HttpTolkaApi(store, callbacks::add))

    @Test
    fun `acceptance check 7, tapping the strip replaces the text and counts one translation`() {
        driver.type("good morning")
        driver.host.advanceTime(1000)
        waitForResponse()
        assertEquals(0, store.readState()?.quota?.translationsUsed)

        driver.press("preview")
        waitForResponse()

        assertEquals("buenos días", driver.fieldText)
        assertEquals(1, store.readState()?.quota?.translationsUsed)
    }

    @Test
    fun `acceptance check 8, keys work offline and the strip says that translation is paused`() {
        driver.keyboard.setOnline(false)

        driver.type("good morning")
        driver.host.advanceTime(1000)

        assertEquals("good morning", driver.fieldText)
        assertTrue(driver.keyboard.accessibilityNodes.any { it.label == "Offline, translation paused" })
    }

    @Test
    fun `suggests three replies to a copied message and counts one write tool use`() {
        driver.host.clipboardText = "¿Cenamos juntos el viernes?"

        driver.press("replies")
        waitForResponse()

        assertEquals(3, driver.keyboard.session.assist.results.size)
        assertEquals(1, store.readState()?.quota?.writeToolsUsed)
    }

    private fun waitForResponse() = checkNotNull(callbacks.poll(60, TimeUnit.SECONDS)) { "no response arrived" }.run()
}
