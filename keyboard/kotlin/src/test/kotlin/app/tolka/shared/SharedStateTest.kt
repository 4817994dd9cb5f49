package app.tolka.shared

import app.tolka.shared.support.createSharedState
import org.junit.Assert.assertEquals
import org.junit.Assert.assertFalse
import org.junit.Assert.assertTrue
import org.junit.Test

class SharedStateTest {
    /** 2027-01-12T00:00:00Z */
    private val midnightMs = 1_799_712_000_000
    private val state = createSharedState().copy(quota = Quota("2027-01-11", 20, 5))

    @Test
    fun `limits hold until UTC midnight`() {
        assertFalse(state.hasTranslationsLeft(midnightMs - 1))
        assertFalse(state.hasWriteToolsLeft(midnightMs - 1))
    }

    @Test
    fun `usage resets at UTC midnight`() {
        assertEquals(0, state.getTranslationsUsed(midnightMs))
    }

    @Test
    fun `Pro has no limit until the plan ends`() {
        val proState = state.copy(plan = "pro", planRenewsAtMs = midnightMs - 10)

        assertTrue(proState.hasTranslationsLeft(midnightMs - 11))
        assertFalse(proState.hasTranslationsLeft(midnightMs - 10))
    }
}
