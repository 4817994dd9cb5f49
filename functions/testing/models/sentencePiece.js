// A vocabulary is a Protocol Buffers ModelProto message, as defined by
// src/sentencepiece_model.proto in https://github.com/google/sentencepiece

const WIRE_TYPES = { varint: 0, lengthDelimited: 2 };
const MODEL_FIELDS = { pieces: 1, trainerSpec: 2, normalizerSpec: 3 };
const PIECE_FIELDS = { text: 1, type: 3 };
const TRAINER_FIELDS = { byteFallback: 35, unkId: 40, bosId: 41, eosId: 42 };
const NORMALIZER_FIELDS = { name: 1 };
export const PIECE_TYPES = { normal: 1, unknown: 2, control: 3, byte: 6 };

// intgemm requires the size of the target vocabulary to be a multiple of 8.
const VOCABULARY_SIZE_MULTIPLE = 8;

/** Encodes 7 bits per byte, lowest first; negatives as 64-bit two's complement. */
function encodeVarint(value) {
  const bytes = [];
  let remainder = BigInt.asUintN(64, BigInt(value));
  while (remainder > 0x7fn) {
    bytes.push(Number(remainder & 0x7fn) | 0x80);
    remainder >>= 7n;
  }
  return Buffer.from([...bytes, Number(remainder)]);
}

function encodeIntegerField(fieldNumber, value) {
  const tag = (fieldNumber << 3) | WIRE_TYPES.varint;
  return Buffer.concat([encodeVarint(tag), encodeVarint(value)]);
}

/** Encodes a string or nested message whose bytes are the concatenated parts. */
function encodeBytesField(fieldNumber, ...parts) {
  const tag = (fieldNumber << 3) | WIRE_TYPES.lengthDelimited;
  const bytes = Buffer.concat(parts);
  return Buffer.concat([encodeVarint(tag), encodeVarint(bytes.length), bytes]);
}

export function encodeVocabulary(pieces) {
  const findPieceId = text => pieces.findIndex(piece => piece.text === text);
  return Buffer.concat([
    ...pieces.map(({ text, type }) =>
      encodeBytesField(
        MODEL_FIELDS.pieces,
        encodeBytesField(PIECE_FIELDS.text, Buffer.from(text)),
        encodeIntegerField(PIECE_FIELDS.type, type),
      ),
    ),
    encodeBytesField(
      MODEL_FIELDS.trainerSpec,
      encodeIntegerField(TRAINER_FIELDS.byteFallback, 1),
      encodeIntegerField(TRAINER_FIELDS.unkId, findPieceId('<unk>')),
      encodeIntegerField(TRAINER_FIELDS.bosId, -1), // -1 disables the piece.
      encodeIntegerField(TRAINER_FIELDS.eosId, findPieceId('</s>')),
    ),
    encodeBytesField(
      MODEL_FIELDS.normalizerSpec,
      encodeBytesField(NORMALIZER_FIELDS.name, Buffer.from('identity')),
    ),
  ]);
}

/**
 * Builds one piece per character from firstCharacter to lastCharacter. Any
 * other character is tokenized as one byte piece per UTF-8 byte.
 */
export function buildPieces(firstCharacter, lastCharacter) {
  const pieces = [
    { text: '</s>', type: PIECE_TYPES.control },
    { text: '<unk>', type: PIECE_TYPES.unknown },
    // SentencePiece represents a space as U+2581.
    { text: '\u2581', type: PIECE_TYPES.normal },
  ];
  for (let byte = 0; byte < 256; byte++) {
    const hexDigits = byte.toString(16).toUpperCase().padStart(2, '0');
    pieces.push({ text: `<0x${hexDigits}>`, type: PIECE_TYPES.byte });
  }
  const first = firstCharacter.codePointAt(0);
  const last = lastCharacter.codePointAt(0);
  for (let codePoint = first; codePoint <= last; codePoint++) {
    pieces.push({
      text: String.fromCodePoint(codePoint),
      type: PIECE_TYPES.normal,
    });
  }
  while (pieces.length % VOCABULARY_SIZE_MULTIPLE !== 0) {
    pieces.push({ text: `<pad${pieces.length}>`, type: PIECE_TYPES.control });
  }
  return pieces;
}
