package app.tolka.tool

import app.tolka.shared.ApiError
import app.tolka.shared.ApiResult
import app.tolka.shared.Cancellable
import app.tolka.shared.Quota
import app.tolka.shared.TolkaApi
import app.tolka.shared.TranslateRequest
import app.tolka.shared.TranslateResponse
import app.tolka.shared.WriteRequest
import app.tolka.shared.WriteResponse
import com.google.gson.Gson
import com.google.gson.JsonObject

internal val gson = Gson()

/** Records each request as JSON, with its `function` name, and answers only when told to. */
class ScriptedApi : TolkaApi {
    private val responders = mutableListOf<((JsonObject) -> Unit)?>()
    val requests = mutableListOf<JsonObject>()

    /** [response] is the callable's result, or `{"error": "REASON"}`. A cancelled request ignores it. */
    fun respond(response: JsonObject, index: Int = requests.lastIndex) {
        responders.set(index, null)?.invoke(response)
    }

    override fun translate(request: TranslateRequest, callback: (ApiResult<TranslateResponse>) -> Unit) =
        record("translate", request, callback)

    override fun commitPreview(previewId: String, callback: (ApiResult<Quota>) -> Unit) =
        record("commitPreview", mapOf("previewId" to previewId), callback)

    override fun writeTool(request: WriteRequest, callback: (ApiResult<WriteResponse>) -> Unit) =
        record("writeTool", request, callback)

    private inline fun <reified Value> record(
        function: String,
        request: Any,
        crossinline callback: (ApiResult<Value>) -> Unit,
    ): Cancellable {
        requests += gson.toJsonTree(request).asJsonObject.apply { addProperty("function", function) }
        responders += { response ->
            val failure = response["error"]?.let { ApiResult.Failure(ApiError.valueOf(it.asString)) }
            callback(failure ?: ApiResult.Success(gson.fromJson(response, Value::class.java)))
        }
        val index = responders.lastIndex
        return Cancellable { responders[index] = null }
    }
}
