// Builds a small Marian model with random weights, in the layer types and quantization of Mozilla's
// *.intgemm.alphas.bin models. Marian looks up each parameter by its item name.
import { encodeCString, encodeMarianModel } from './encodeMarianModel.js';
import { createRandomGenerator, encodeFloat32 } from './numbers.js';
import { buildPieces, encodeVocabulary, PIECE_TYPES } from './sentencePiece.js';

const ITEM_TYPES = { int8: 0x0101, float32: 0x0404, intgemm8: 0x4101 };
const MAX_INT8 = 127;

// intgemm requires a matrix to have a multiple of 64 inputs and a multiple of 8 outputs.
const EMBEDDING_SIZE = 64;
const FEED_FORWARD_SIZE = 64;
const HEAD_COUNT = 2;
const MAX_EMBEDDING_WEIGHT = 0.25;
// With much smaller layer weights, most inputs translate to one repeated piece.
const MAX_LAYER_WEIGHT = 1;
const MAX_ACTIVATION = 4;
const SUPPRESSED_PIECE_BIAS = -100;

const generateRandomInteger = createRandomGenerator();

/** Returns an integer in [-MAX_INT8, MAX_INT8]. */
function generateQuantizedWeight() {
  return (generateRandomInteger() % (2 * MAX_INT8 + 1)) - MAX_INT8;
}

/** intgemm8 data is the int8 weights followed by their float32 multiplier. */
function buildMatrix(
  name,
  rowCount,
  columnCount,
  maxWeight = MAX_LAYER_WEIGHT,
) {
  const weights = Int8Array.from(
    { length: rowCount * columnCount },
    generateQuantizedWeight,
  );
  const data = Buffer.concat([
    Buffer.from(weights.buffer),
    encodeFloat32(MAX_INT8 / maxWeight),
  ]);
  return {
    name,
    type: ITEM_TYPES.intgemm8,
    shape: [rowCount, columnCount],
    data,
  };
}

function buildEmbedding(name, pieces) {
  return buildMatrix(name, pieces.length, EMBEDDING_SIZE, MAX_EMBEDDING_WEIGHT);
}

function buildVector(name, values) {
  const data = Buffer.concat(values.map(encodeFloat32));
  return { name, type: ITEM_TYPES.float32, shape: [1, values.length], data };
}

/** An "alpha" is the multiplier that quantizes the input of matrixName. */
function buildAlpha(matrixName) {
  return buildVector(`${matrixName}_QuantMultA`, [MAX_INT8 / MAX_ACTIVATION]);
}

function buildAffineLayer(
  prefix,
  suffix,
  inputSize = EMBEDDING_SIZE,
  outputSize = EMBEDDING_SIZE,
) {
  return [
    buildMatrix(`${prefix}_W${suffix}`, inputSize, outputSize),
    buildAlpha(`${prefix}_W${suffix}`),
    buildVector(`${prefix}_b${suffix}`, Array(outputSize).fill(0)),
  ];
}

function buildLayerNorm(prefix) {
  return [
    buildVector(`${prefix}_ln_scale`, Array(EMBEDDING_SIZE).fill(1)),
    buildVector(`${prefix}_ln_bias`, Array(EMBEDDING_SIZE).fill(0)),
  ];
}

/** Builds the query, key, value and output projections. */
function buildAttentionLayer(prefix) {
  return [
    ...['q', 'k', 'v', 'o'].flatMap(suffix => buildAffineLayer(prefix, suffix)),
    ...buildLayerNorm(`${prefix}_Wo`),
  ];
}

function buildFeedForwardLayer(prefix) {
  return [
    ...buildAffineLayer(prefix, '1', EMBEDDING_SIZE, FEED_FORWARD_SIZE),
    ...buildAffineLayer(prefix, '2', FEED_FORWARD_SIZE, EMBEDDING_SIZE),
    ...buildLayerNorm(`${prefix}_ffn`),
  ];
}

/** Builds a Simpler Simple Recurrent Unit: a projection and a forget gate. */
function buildSsruLayer(prefix) {
  return [
    buildMatrix(`${prefix}_W`, EMBEDDING_SIZE, EMBEDDING_SIZE),
    buildAlpha(`${prefix}_W`),
    ...buildAffineLayer(prefix, 'f'),
    ...buildLayerNorm(`${prefix}_ffn`),
  ];
}

/**
 * The output layer uses the target embedding as its matrix. Its bias suppresses
 * all but the normal pieces, so a translation is valid, non-empty UTF-8.
 */
function buildOutputLayer(targetEmbeddingName, targetPieces) {
  const biases = targetPieces.map(({ type }) =>
    type === PIECE_TYPES.normal ? 0 : SUPPRESSED_PIECE_BIAS,
  );
  return [
    buildAlpha(targetEmbeddingName),
    buildVector('decoder_ff_logit_out_b', biases),
  ];
}

function buildConfig(sourcePieces, targetPieces) {
  const data = encodeCString(
    [
      'type: transformer',
      `dim-emb: ${EMBEDDING_SIZE}`,
      `dim-vocabs: [${sourcePieces.length}, ${targetPieces.length}]`,
      'enc-depth: 1',
      'dec-depth: 1',
      'dec-cell: ssru',
      'tied-embeddings: true',
      `tied-embeddings-all: ${sourcePieces === targetPieces}`,
      'transformer-decoder-autoreg: rnn',
      `transformer-dim-ffn: ${FEED_FORWARD_SIZE}`,
      'transformer-ffn-activation: relu',
      `transformer-heads: ${HEAD_COUNT}`,
    ].join('\n'),
  );
  return {
    name: 'special:model.yml',
    type: ITEM_TYPES.int8,
    shape: [data.length],
    data,
  };
}

/** Passing the same array twice builds a model with one shared embedding. */
function buildItems(sourcePieces, targetPieces) {
  const embeddings =
    sourcePieces === targetPieces
      ? [buildEmbedding('Wemb', targetPieces)]
      : [
          buildEmbedding('encoder_Wemb', sourcePieces),
          buildEmbedding('decoder_Wemb', targetPieces),
        ];
  return [
    ...embeddings,
    ...buildAttentionLayer('encoder_l1_self'),
    ...buildFeedForwardLayer('encoder_l1_ffn'),
    ...buildSsruLayer('decoder_l1_rnn'),
    ...buildAttentionLayer('decoder_l1_context'),
    ...buildFeedForwardLayer('decoder_l1_ffn'),
    ...buildOutputLayer(embeddings.at(-1).name, targetPieces),
    buildConfig(sourcePieces, targetPieces),
  ];
}

/**
 * Returns a registry entry's files by role. With a shared vocabulary the model emits ASCII, and with
 * separate ones hiragana. Its output is meaningless, and ends only at the decoder's length limit.
 */
export function generateMarianModel({ hasSeparateVocabularies = false } = {}) {
  const asciiPieces = buildPieces('!', '~');
  if (!hasSeparateVocabularies) {
    return {
      model: encodeMarianModel(buildItems(asciiPieces, asciiPieces)),
      vocab: encodeVocabulary(asciiPieces),
    };
  }
  const hiraganaPieces = buildPieces('あ', 'ん');
  return {
    model: encodeMarianModel(buildItems(asciiPieces, hiraganaPieces)),
    srcVocab: encodeVocabulary(asciiPieces),
    trgVocab: encodeVocabulary(hiraganaPieces),
  };
}
