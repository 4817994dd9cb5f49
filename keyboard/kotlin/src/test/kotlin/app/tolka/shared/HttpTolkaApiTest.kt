package app.tolka.shared

import app.tolka.shared.support.MemoryDocumentStore
import app.tolka.shared.support.createEmulatorStore
import app.tolka.shared.support.createSharedState
import app.tolka.shared.support.publish
import com.google.gson.JsonParser
import org.junit.Assert.assertEquals
import org.junit.Before
import org.junit.Test
import java.net.SocketTimeoutException
import java.net.UnknownHostException
import java.util.concurrent.LinkedBlockingQueue

class HttpTolkaApiTest {
    /** Issues the ID tokens "token-1", "token-2" and so on, and answers callables from `responses`. */
    private class ScriptedTransport : HttpTransport {
        val responses = ArrayDeque<() -> HttpResponse>()
        val tokenRequests = ArrayList<HttpRequest>()
        val callRequests = ArrayList<HttpRequest>()
        var tokenStatusCode = 200

        override fun post(request: HttpRequest): HttpResponse {
            if (request.url.startsWith("https://token.")) {
                tokenRequests.add(request)
                return HttpResponse(
                    tokenStatusCode,
                    """{"id_token":"token-${tokenRequests.size}","expires_in":"3600"}""",
                )
            }
            callRequests.add(request)
            return responses.removeFirstOrNull()?.invoke() ?: HttpResponse(200, """{"result":{"resultText":"hola"}}""")
        }
    }

    private val transport = ScriptedTransport()
    private val documents = MemoryDocumentStore()
    private val secrets = MemoryDocumentStore()
    private val store = SharedStore(documents, secrets)
    private val callbackQueue = LinkedBlockingQueue<Runnable>()
    private var timeMs = 0L
    private val api = HttpTolkaApi(store, callbackQueue::put, transport) { timeMs }
    private val request = TranslateRequest(text = "good morning", targetLang = "es", kind = "keyboard")
    private val authorizations get() = transport.callRequests.map { it.headers["Authorization"] }

    @Before
    fun signInFirstUser() = signIn("user-1", "a+b/c")

    private fun signIn(userId: String, refreshToken: String) {
        documents.publish(SharedStore.STATE, createSharedState().copy(userId = userId))
        secrets.publish(SharedStore.CREDENTIALS, Credentials(userId, refreshToken))
    }

    private fun <T> awaitResult(start: ((ApiResult<T>) -> Unit) -> Unit): ApiResult<T>? {
        var result: ApiResult<T>? = null
        start { result = it }
        callbackQueue.take().run()
        return result
    }

    private fun translate() = awaitResult { api.translate(request, it) }

    private fun assertFailsWith(error: ApiError) = assertEquals(ApiResult.Failure(error), translate())

    @Test
    fun `sends the request with the installationId`() {
        translate()

        val data = JsonParser.parseString(transport.callRequests[0].body).asJsonObject["data"].asJsonObject
        assertEquals("https://functions.invalid/translate", transport.callRequests[0].url)
        assertEquals("good morning", data["text"].asString)
        assertEquals(createSharedState().installationId, data["installationId"].asString)
    }

    @Test
    fun `form-encodes the refresh token`() {
        translate()

        assertEquals("grant_type=refresh_token&refresh_token=a%2Bb%2Fc", transport.tokenRequests[0].body)
    }

    @Test
    fun `reuses the ID token until it expires`() {
        translate()
        translate()
        timeMs = 3_600_000
        translate()

        assertEquals(listOf("Bearer token-1", "Bearer token-1", "Bearer token-2"), authorizations)
    }

    @Test
    fun `refreshes a rejected ID token`() {
        transport.responses.add { HttpResponse(401, "") }

        assertEquals(ApiResult.Success(TranslateResponse("hola")), translate())
        assertEquals(listOf("Bearer token-1", "Bearer token-2"), authorizations)
    }

    @Test
    fun `follows a sign-in`() {
        translate()
        signIn("user-2", "second")
        translate()

        assertEquals(listOf("Bearer token-1", "Bearer token-2"), authorizations)
    }

    @Test
    fun `sends nothing after sign-out`() {
        translate()
        secrets.remove(SharedStore.CREDENTIALS)

        assertFailsWith(ApiError.SIGNED_OUT)
        assertEquals(1, transport.callRequests.size)
    }

    @Test
    fun `reports a revoked refresh token as SIGNED_OUT`() {
        transport.tokenStatusCode = 400

        assertFailsWith(ApiError.SIGNED_OUT)
    }

    @Test
    fun `saves the quota of a failure`() {
        val quota = """{"day": "2027-01-11", "translationsUsed": 20, "writeToolsUsed": 0}"""
        transport.responses.add {
            HttpResponse(429, """{"error": {"details": {"reason": "QUOTA_EXCEEDED", "quota": $quota}}}""")
        }

        assertFailsWith(ApiError.QUOTA_EXCEEDED)
        assertEquals(20, store.readState()?.quota?.translationsUsed)
    }

    @Test
    fun `reports a response that is not JSON as UNAVAILABLE`() {
        transport.responses.add { HttpResponse(200, "<html>Sign in to this Wi-Fi</html>") }

        assertFailsWith(ApiError.UNAVAILABLE)
    }

    @Test
    fun `reports an unreachable host as OFFLINE`() {
        transport.responses.add { throw UnknownHostException() }

        assertFailsWith(ApiError.OFFLINE)
    }

    @Test
    fun `reports a socket timeout as TIMEOUT`() {
        transport.responses.add { throw SocketTimeoutException() }

        assertFailsWith(ApiError.TIMEOUT)
    }

    @Test
    fun `does not call back after cancel`() {
        assertEquals(null, awaitResult<TranslateResponse> { api.translate(request, it).cancel() })
    }

    @Test
    fun `commits a preview on the emulators`() {
        val emulatorApi = HttpTolkaApi(createEmulatorStore(), callbackQueue::put)
        val preview = awaitResult { emulatorApi.translate(request.copy(isPreview = true), it) } as ApiResult.Success

        val commit = awaitResult { emulatorApi.commitPreview(preview.value.previewId.orEmpty(), it) }

        assertEquals(1, (commit as ApiResult.Success).value.translationsUsed)
    }
}
