package app.tolka.shared.support

import app.tolka.shared.Credentials
import app.tolka.shared.DocumentStore
import app.tolka.shared.Endpoints
import app.tolka.shared.HttpRequest
import app.tolka.shared.SharedState
import app.tolka.shared.SharedStore
import app.tolka.shared.UrlConnectionTransport
import com.google.gson.Gson
import com.google.gson.JsonParser
import java.io.File
import java.util.UUID

/** Tests run with the repository root as their working directory. */
fun getRepositoryFile(path: String): File = File(path).absoluteFile

/** Writes `value` as the app does. */
fun DocumentStore.publish(name: String, value: Any) =
    write(name, Gson().toJson(mapOf("version" to SharedStore.VERSION, "value" to value)))

/** A free user whose own language is English and whose frequent target is Spanish. */
fun createSharedState(): SharedState {
    val document = JsonParser.parseString(getRepositoryFile("keyboard/test-vectors/shared/state.json").readText())
    return Gson().fromJson(document.asJsonObject["value"], SharedState::class.java)
}

fun createSharedStore(state: SharedState = createSharedState(), refreshToken: String = "refresh-token"): SharedStore {
    val documents = MemoryDocumentStore().apply { publish(SharedStore.STATE, state) }
    val secrets = MemoryDocumentStore()
    secrets.publish(SharedStore.CREDENTIALS, Credentials(state.userId, refreshToken))
    return SharedStore(documents, secrets)
}

/** Signs a new guest up on the emulators and returns a store that holds `state` for that guest. */
fun createEmulatorStore(state: SharedState = createSharedState()): SharedStore {
    val authUrl = getSetting("TOLKA_AUTH_URL")
    val response = UrlConnectionTransport().post(
        HttpRequest(
            url = "$authUrl/identitytoolkit.googleapis.com/v1/accounts:signUp?key=test",
            headers = mapOf("Content-Type" to "application/json"),
            body = """{"returnSecureToken": true}""",
        ),
    )
    val guest = JsonParser.parseString(response.body).asJsonObject
    val guestState = state.copy(
        installationId = UUID.randomUUID().toString(),
        userId = guest["localId"].asString,
        endpoints = Endpoints(
            functionsUrl = getSetting("TOLKA_FUNCTIONS_URL"),
            tokenUrl = "$authUrl/securetoken.googleapis.com/v1/token?key=test",
        ),
    )
    return createSharedStore(guestState, guest["refreshToken"].asString)
}

private fun getSetting(name: String): String =
    checkNotNull(System.getenv(name)) { "$name is not set; run the tests with npm run test:keyboard" }
