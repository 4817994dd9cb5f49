package app.tolka.keyboard

import app.tolka.keyboard.layout.Key
import app.tolka.keyboard.layout.splitItems
import app.tolka.keyboard.storage.PrivateStorage

private const val RECENTS_NAME = "recent-emoji-v1"
private const val MAX_RECENT_COUNT = 32
internal const val RECENTS_CATEGORY = "recents"

internal class EmojiPicker(
    private val data: KeyboardData,
    private val storage: PrivateStorage,
    private val host: KeyboardHost,
) {
    var categoryId = RECENTS_CATEGORY
        private set

    /** Fixed while a category is shown, so that recent emoji do not move under the finger. */
    var keys = emptyList<Key>()
        private set

    val categoryIds: List<String> get() = listOf(RECENTS_CATEGORY) + data.emoji.categories.map { it.id }

    fun open() = selectCategory(if (readRecents().isEmpty()) data.emoji.categories.first().id else RECENTS_CATEGORY)

    fun selectCategory(id: String) {
        categoryId = id
        val emoji = data.emoji.categories.find { it.id == id }?.let { splitItems(it.emoji) } ?: readRecents()
        keys =
            emoji.filter(host::canDrawEmoji).map {
                Key(it, alternates = splitItems(data.emoji.skinTones[it]), isEmoji = true)
            }
    }

    fun addRecent(emoji: String) =
        storage.write(RECENTS_NAME, (listOf(emoji) + (readRecents() - emoji)).take(MAX_RECENT_COUNT).joinToString(" "))

    private fun readRecents(): List<String> = splitItems(storage.read(RECENTS_NAME))
}
