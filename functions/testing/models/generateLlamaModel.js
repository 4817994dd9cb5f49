import { encodeGguf } from './encodeGguf.js';
import { createRandomGenerator, RANDOM_MODULUS } from './numbers.js';

const TOKEN_TYPES = { normal: 1, unknown: 2, control: 3, byte: 6 };

const CONTEXT_LENGTH = 8192;
const EMBEDDING_SIZE = 64;
const FEED_FORWARD_SIZE = 128;
const HEAD_COUNT = 2;
const MAX_WEIGHT = 0.02;
const SUPPRESSED_TOKEN_WEIGHT = -3;
// Under a JSON schema, these make the model close each string at once and choose false.
const FAVOURED_TOKEN_WEIGHTS = { '<0x22>': 3, '<0x66>': 2 };

/** Builds a SentencePiece vocabulary whose 256 byte tokens encode any text. */
function buildTokens() {
  const byteTokens = Array.from({ length: 256 }, (_, byte) => ({
    text: `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
    type: TOKEN_TYPES.byte,
    isPrintableAscii: byte >= 0x20 && byte <= 0x7e,
  }));
  return [
    // The llama tokenizer defaults to IDs 0, 1 and 2 for these three tokens.
    { text: '<unk>', type: TOKEN_TYPES.unknown },
    { text: '<s>', type: TOKEN_TYPES.control },
    { text: '</s>', type: TOKEN_TYPES.control },
    ...byteTokens,
    // SentencePiece represents a space as U+2581.
    { text: '\u2581', type: TOKEN_TYPES.normal },
  ];
}

function buildMetadata(tokens) {
  const texts = tokens.map(token => token.text);
  const scores = tokens.map(() => 0);
  const types = tokens.map(token => token.type);
  return [
    ['general.architecture', 'string', 'llama'],
    ['llama.context_length', 'uint32', CONTEXT_LENGTH],
    ['llama.embedding_length', 'uint32', EMBEDDING_SIZE],
    ['llama.block_count', 'uint32', 1],
    ['llama.feed_forward_length', 'uint32', FEED_FORWARD_SIZE],
    ['llama.attention.head_count', 'uint32', HEAD_COUNT],
    ['llama.attention.layer_norm_rms_epsilon', 'float32', 1e-5],
    ['tokenizer.ggml.model', 'string', 'llama'],
    ['tokenizer.ggml.tokens', 'string', texts],
    ['tokenizer.ggml.scores', 'float32', scores],
    ['tokenizer.ggml.token_type', 'int32', types],
  ];
}

const generateRandomInteger = createRandomGenerator();

/** Returns a value in (-MAX_WEIGHT, MAX_WEIGHT). */
function generateWeight() {
  return (generateRandomInteger() / RANDOM_MODULUS - 0.5) * 2 * MAX_WEIGHT;
}

/** Values are row-major; a GGUF shape lists the column count first. */
function buildMatrix(name, columnCount, rowCount) {
  const values = Array.from({ length: columnCount * rowCount }, generateWeight);
  return { name, shape: [columnCount, rowCount], values };
}

function buildNormScale(name) {
  return {
    name,
    shape: [EMBEDDING_SIZE],
    values: Array(EMBEDDING_SIZE).fill(1),
  };
}

function buildTensors(tokens) {
  const embedding = buildMatrix(
    'token_embd.weight',
    EMBEDDING_SIZE,
    tokens.length,
  );
  const output = buildMatrix('output.weight', EMBEDDING_SIZE, tokens.length);

  // Column 0 of every embedding is 1, so column 0 of the output matrix acts as
  // a logit bias. It suppresses everything except printable ASCII, because
  // random bytes are invalid UTF-8, for which llama-server returns HTTP 500.
  tokens.forEach((token, tokenId) => {
    const rowOffset = tokenId * EMBEDDING_SIZE;
    embedding.values[rowOffset] = 1;
    output.values[rowOffset] = token.isPrintableAscii
      ? (FAVOURED_TOKEN_WEIGHTS[token.text] ?? 0)
      : SUPPRESSED_TOKEN_WEIGHT;
  });

  return [
    embedding,
    buildNormScale('output_norm.weight'),
    output,
    buildNormScale('blk.0.attn_norm.weight'),
    buildMatrix('blk.0.attn_q.weight', EMBEDDING_SIZE, EMBEDDING_SIZE),
    buildMatrix('blk.0.attn_k.weight', EMBEDDING_SIZE, EMBEDDING_SIZE),
    buildMatrix('blk.0.attn_v.weight', EMBEDDING_SIZE, EMBEDDING_SIZE),
    buildMatrix('blk.0.attn_output.weight', EMBEDDING_SIZE, EMBEDDING_SIZE),
    buildNormScale('blk.0.ffn_norm.weight'),
    buildMatrix('blk.0.ffn_gate.weight', EMBEDDING_SIZE, FEED_FORWARD_SIZE),
    buildMatrix('blk.0.ffn_up.weight', EMBEDDING_SIZE, FEED_FORWARD_SIZE),
    buildMatrix('blk.0.ffn_down.weight', FEED_FORWARD_SIZE, EMBEDDING_SIZE),
  ];
}

/** Returns a small GGUF model with random weights, which ends its output only under a schema. */
export function generateLlamaModel() {
  const tokens = buildTokens();
  return encodeGguf(buildMetadata(tokens), buildTensors(tokens));
}
