package app.tolka.shared

import com.google.gson.Gson
import com.google.gson.JsonObject
import com.google.gson.JsonParseException
import java.io.IOException
import java.net.SocketTimeoutException

/** Speaks the Firebase callable protocol as the user that the app has published. */
internal class CallableClient(
    private val store: SharedStore,
    private val transport: HttpTransport,
    getTimeMs: () -> Long,
) {
    private class ErrorDetails(val reason: String?, val quota: Quota?)

    private class ErrorBody(val details: ErrorDetails?)

    private class ResponseBody(val result: JsonObject?, val error: ErrorBody?)

    private val gson = Gson()
    private val tokenProvider = IdTokenProvider(transport, getTimeMs)

    /** Blocks until the callable `name` has answered. */
    fun <T> call(name: String, request: Any, responseType: Class<T>): ApiResult<T> = try {
        ApiResult.Success(gson.fromJson(requestResult(name, request), responseType))
    } catch (exception: ApiException) {
        ApiResult.Failure(exception.error)
    } catch (_: SocketTimeoutException) {
        ApiResult.Failure(ApiError.TIMEOUT)
    } catch (_: IOException) {
        ApiResult.Failure(ApiError.OFFLINE)
    } catch (_: JsonParseException) {
        ApiResult.Failure(ApiError.UNAVAILABLE)
    }

    private fun requestResult(name: String, request: Any): JsonObject {
        val state = store.readState() ?: throw ApiException(ApiError.SIGNED_OUT)
        val credentials = store.readCredentials()?.takeIf { it.userId == state.userId }
            ?: throw ApiException(ApiError.SIGNED_OUT)
        val data = gson.toJsonTree(request).asJsonObject.apply { addProperty("installationId", state.installationId) }

        fun post(idToken: String) = transport.post(
            HttpRequest(
                url = "${state.endpoints.functionsUrl}/$name",
                headers = mapOf("Content-Type" to "application/json", "Authorization" to "Bearer $idToken"),
                body = gson.toJson(mapOf("data" to data)),
            ),
        )

        val idToken = tokenProvider.getIdToken(credentials, state.endpoints.tokenUrl)
        val response = post(idToken).takeIf { it.statusCode != 401 }
            ?: post(tokenProvider.getIdToken(credentials, state.endpoints.tokenUrl, rejectedToken = idToken))
        return parseResult(response, state.userId)
    }

    private fun parseResult(response: HttpResponse, userId: String): JsonObject {
        if (response.statusCode == 401) throw ApiException(ApiError.SIGNED_OUT)
        if (response.statusCode == 504) throw ApiException(ApiError.TIMEOUT)
        val body: ResponseBody? = gson.fromJson(response.body, ResponseBody::class.java)
        val details = body?.error?.details
        val quota: Quota? = details?.quota ?: gson.fromJson(body?.result?.get("quota"), Quota::class.java)
        quota?.let { store.saveQuota(it, userId) }
        return body?.result
            ?: throw ApiException(ApiError.entries.find { it.name == details?.reason } ?: ApiError.UNAVAILABLE)
    }
}
