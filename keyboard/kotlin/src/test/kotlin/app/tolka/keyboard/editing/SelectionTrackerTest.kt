package app.tolka.keyboard.editing

import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertTrue
import org.junit.Test

class SelectionTrackerTest {
    /** Two characters were typed at position 4, and the app has reported neither. */
    private val tracker = SelectionTracker(4, 4).apply {
        expectCursor(5)
        expectCursor(6)
    }

    @Test
    fun `keeps the prediction when an earlier edit is reported`() {
        assertFalse(tracker.update(5, 5))
        assertEquals(6, tracker.start)
    }

    @Test
    fun `keeps the prediction when the position before the edits is reported`() {
        assertFalse(tracker.update(4, 4))
        assertEquals(6, tracker.start)
    }

    @Test
    fun `follows the app when it clears the field`() {
        assertTrue(tracker.update(0, 0))
        assertEquals(0, tracker.start)
    }

    @Test
    fun `follows a move to an earlier position once the latest edit is confirmed`() {
        tracker.update(6, 6)
        assertTrue(tracker.update(5, 5))
        assertEquals(5, tracker.start)
    }

    @Test
    fun `orders the ends of a backward selection`() {
        tracker.update(5, 2)
        assertEquals(2 to 5, tracker.start to tracker.end)
    }

    @Test
    fun `accepts the deferred report when the app rejected an edit`() {
        tracker.update(5, 5)
        tracker.acceptDeferredReport()
        assertEquals(5, tracker.start)
    }

    @Test
    fun `discards the deferred report after another edit`() {
        tracker.update(5, 5)
        tracker.expectCursor(7)
        tracker.acceptDeferredReport()
        assertEquals(7, tracker.start)
    }

    @Test
    fun `predicts nothing while the position is unknown`() {
        val unknownTracker = SelectionTracker(-1, -1)
        unknownTracker.expectCursor(0)
        assertEquals(-1, unknownTracker.start)
    }
}
