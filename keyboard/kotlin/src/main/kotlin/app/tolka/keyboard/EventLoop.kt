package app.tolka.keyboard

internal class Timer {
    var isCancelled = false
        private set

    fun cancel() {
        isCancelled = true
    }
}

/** Follows each timer and network callback with [onActionFinished]. */
internal class EventLoop(private val host: KeyboardHost, private val onActionFinished: () -> Unit) {
    val timeMs: Long get() = host.getTimeMs()

    fun schedule(delayMs: Long, action: () -> Unit): Timer {
        val timer = Timer()
        host.schedule(delayMs) {
            if (!timer.isCancelled) {
                action()
                onActionFinished()
            }
        }
        return timer
    }

    fun <Value> createCallback(action: (Value) -> Unit): (Value) -> Unit = {
        action(it)
        onActionFinished()
    }
}
