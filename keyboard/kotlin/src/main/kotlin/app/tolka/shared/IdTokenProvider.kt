package app.tolka.shared

import com.google.gson.Gson
import com.google.gson.annotations.SerializedName
import java.net.URLEncoder

/** Exchanges the app's refresh token for ID tokens, because the app's JavaScript may not be running. */
internal class IdTokenProvider(private val transport: HttpTransport, private val getTimeMs: () -> Long) {
    private class TokenResponse(
        @SerializedName("id_token") val idToken: String?,
        @SerializedName("expires_in") val lifetimeSeconds: Long,
    )

    private class CachedToken(val credentials: Credentials, val idToken: String, val refreshAtMs: Long)

    private var cachedToken: CachedToken? = null

    /** Returns a current ID token other than `rejectedToken`. Concurrent callers share one refresh. */
    @Synchronized
    fun getIdToken(credentials: Credentials, tokenUrl: String, rejectedToken: String? = null): String {
        val token = cachedToken
            ?.takeIf { it.credentials == credentials && it.idToken != rejectedToken && getTimeMs() < it.refreshAtMs }
            ?: requestToken(credentials, tokenUrl)
        cachedToken = token
        return token.idToken
    }

    private fun requestToken(credentials: Credentials, tokenUrl: String): CachedToken {
        val response = transport.post(
            HttpRequest(
                url = tokenUrl,
                headers = mapOf("Content-Type" to "application/x-www-form-urlencoded"),
                body = "grant_type=refresh_token&refresh_token=${URLEncoder.encode(credentials.refreshToken, "UTF-8")}",
            ),
        )
        // The endpoint answers 400 for a revoked token and for a disabled or deleted account.
        if (response.statusCode == 400) throw ApiException(ApiError.SIGNED_OUT)
        val token: TokenResponse? = Gson().fromJson(response.body, TokenResponse::class.java)
        val idToken = token?.idToken ?: throw ApiException(ApiError.UNAVAILABLE)
        return CachedToken(credentials, idToken, getTimeMs() + token.lifetimeSeconds * 1000 - EXPIRY_MARGIN_MS)
    }

    private companion object {
        const val EXPIRY_MARGIN_MS = 60_000
    }
}
