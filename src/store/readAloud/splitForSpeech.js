const MAX_UNSPLIT_LENGTH = 100;
const MAX_CHUNK_LENGTH = 300;

// A sentence ends at a line break, a full-width terminator, or a terminator before white space.
const SENTENCE = /.*?(?:[。！？]+[」』）]?|[.!?؟।…]+["'”’»)]?\s+|\n+|$)/gs;

// At most MAX_CHUNK_LENGTH code points, ending after a space or a comma where there is one.
const SENTENCE_PART = new RegExp(
  `.{1,${MAX_CHUNK_LENGTH}}$|.{1,${MAX_CHUNK_LENGTH - 1}}[\\s、，]|.{1,${MAX_CHUNK_LENGTH}}`,
  'gsu',
);

/** Splits `text` into chunks for synthesis. A long text's first chunk is its first sentence. */
export function splitForSpeech(text) {
  const parts =
    text.length <= MAX_UNSPLIT_LENGTH
      ? [text]
      : text
          .trim()
          .match(SENTENCE)
          .flatMap(sentence => sentence.match(SENTENCE_PART) ?? []);
  const chunks = [];
  for (const part of parts) {
    if (
      chunks.length > 1 &&
      chunks.at(-1).length + part.length <= MAX_CHUNK_LENGTH
    ) {
      chunks[chunks.length - 1] += part;
    } else {
      chunks.push(part);
    }
  }
  return chunks.map(chunk => chunk.trim()).filter(Boolean);
}
