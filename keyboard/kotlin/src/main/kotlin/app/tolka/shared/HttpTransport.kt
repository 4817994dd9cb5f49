package app.tolka.shared

import java.io.IOException
import java.net.HttpURLConnection
import java.net.URL

data class HttpRequest(val url: String, val headers: Map<String, String>, val body: String)

data class HttpResponse(val statusCode: Int, val body: String)

fun interface HttpTransport {
    /** Blocks until the response is complete. Throws SocketTimeoutException on a timeout. */
    @Throws(IOException::class)
    fun post(request: HttpRequest): HttpResponse
}

class UrlConnectionTransport : HttpTransport {
    override fun post(request: HttpRequest): HttpResponse {
        val connection = URL(request.url).openConnection() as HttpURLConnection
        connection.requestMethod = "POST"
        connection.connectTimeout = CONNECT_TIMEOUT_MS
        connection.readTimeout = READ_TIMEOUT_MS
        connection.instanceFollowRedirects = false
        connection.doOutput = true
        request.headers.forEach { (name, value) -> connection.setRequestProperty(name, value) }
        connection.outputStream.use { it.write(request.body.toByteArray()) }
        val statusCode = connection.responseCode
        val stream = if (statusCode < 400) connection.inputStream else connection.errorStream
        return HttpResponse(statusCode, stream?.use { it.readBytes().decodeToString() }.orEmpty())
    }

    private companion object {
        const val CONNECT_TIMEOUT_MS = 10_000

        // The server's own timeout, which uses no quota, must arrive before the client gives up.
        const val READ_TIMEOUT_MS = Limits.SERVICE_TIMEOUT_MS + 2000
    }
}
