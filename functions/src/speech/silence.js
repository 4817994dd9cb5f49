// A speech model answers silence with a phrase from its training subtitles, not with nothing.
const SOUND_ANNOTATION = /\[[^\]]*\]|\([^)]*\)|\*[^*]*\*/g;
const STOCK_PHRASE =
  /^(?:you|thanks? (?:you )?for watching|gracias por ver(?: el v[ií]deo)?|ご視聴ありがとうございました|시청해 ?주셔서 감사합니다|продолжение следует|hãy subscribe cho kênh.*|.*amara\.org.*)[\p{P}\s]*$/iu;

// About -50 dBFS, which is below the level of whispered speech.
const MAX_SILENT_AMPLITUDE = 100;
const WAV_HEADER_LENGTH = 12;
const CHUNK_HEADER_LENGTH = 8;

function findWavChunk(audio, chunkId) {
  let offset = WAV_HEADER_LENGTH;
  while (offset + CHUNK_HEADER_LENGTH <= audio.length) {
    const start = offset + CHUNK_HEADER_LENGTH;
    const length = audio.readUInt32LE(offset + 4);
    if (audio.toString('latin1', offset, offset + 4) === chunkId) {
      return audio.subarray(start, start + length);
    }
    offset = start + length + (length % 2);
  }
  return Buffer.alloc(0);
}

/** Whether `audio` is a WAV file whose samples, read as 16-bit PCM, are all near zero. */
export function isSilentWav(audio) {
  if (audio.toString('latin1', 8, WAV_HEADER_LENGTH) !== 'WAVE') {
    return false;
  }
  const samples = findWavChunk(audio, 'data');
  for (let offset = 0; offset + 1 < samples.length; offset += 2) {
    if (Math.abs(samples.readInt16LE(offset)) > MAX_SILENT_AMPLITUDE) {
      return false;
    }
  }
  return samples.length > 0;
}

/** Returns the spoken words of `transcript`, or an empty string if it stands for silence. */
export function extractSpeech(transcript) {
  const text = transcript
    .replace(SOUND_ANNOTATION, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  return /[\p{L}\p{N}]/u.test(text) && !STOCK_PHRASE.test(text) ? text : '';
}
