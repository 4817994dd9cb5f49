// The steps of translating a photo. Each rejects only with an ApiError.
import {
  countCodePoints,
  MAX_SEGMENT_COUNT,
  MAX_SEGMENTS_LENGTH,
} from '@tolka/common';

import { ApiError, FailureReason } from '../../api/ApiError';
import { callServer } from '../callServer';
import { selectHasTranslationQuota } from '../session';
import { selectRequestSettings } from '../translation/translateText';

// The server's own timeout starts only after the upload, which a slow connection prolongs.
const OCR_TIMEOUT_MS = 60_000;

function throwUnreadable() {
  throw new ApiError(FailureReason.IMAGE_UNREADABLE);
}

function assertQuotaRemains(state) {
  if (!selectHasTranslationQuota(state)) {
    throw new ApiError(FailureReason.QUOTA_EXCEEDED);
  }
}

/** Stores a copy of `imageSource` and resolves to the photo `{fileName, uri, width, height}`. */
export function importPhoto(imageSource) {
  return async (_dispatch, _getState, { photoFiles }) => {
    try {
      const photo = await photoFiles.importImage(imageSource);
      return { ...photo, uri: await photoFiles.findUri(photo.fileName) };
    } catch {
      return throwUnreadable();
    }
  };
}

/** Resolves to the photo of a History row; its `uri` is null when the file is missing. */
export function findRowPhoto({ imageUri, imageWidth, imageHeight }) {
  return async (_dispatch, _getState, { photoFiles }) => ({
    fileName: imageUri,
    uri: imageUri && (await photoFiles.findUri(imageUri).catch(() => null)),
    width: imageWidth,
    height: imageHeight,
  });
}

/** Uploads the photo and resolves to its text blocks. */
export function recognizePhoto({ fileName }, sourceLang) {
  return async (dispatch, getState, { photoFiles }) => {
    assertQuotaRemains(getState());
    const imageBase64 = await photoFiles
      .readBase64(fileName)
      .catch(throwUnreadable);
    const { blocks } = await dispatch(
      callServer(
        'ocr',
        { imageBase64, sourceLang },
        { timeoutMs: OCR_TIMEOUT_MS },
      ),
    );
    return blocks.map(({ lines, ...block }) => block);
  };
}

export function hasLetters({ text }) {
  return /\p{L}/u.test(text);
}

/** Returns the leading blocks with letters that fit in one `translate` request. */
function selectSegmentBlocks(blocks) {
  let length = 0;
  return blocks
    .filter(hasLetters)
    .slice(0, MAX_SEGMENT_COUNT)
    .filter(({ text }) => {
      length += countCodePoints(text);
      return length <= MAX_SEGMENTS_LENGTH;
    });
}

/**
 * Translates `blocks` with `{sourceLang, targetLang, kind}` in one counted request, and resolves
 * to the fields of a History row. Each of its blocks has a `translation`, which is null for a
 * number or for text past the length limit.
 */
export function translateBlocks(blocks, { isRepeat, ...request }) {
  return async (dispatch, getState) => {
    const segmentBlocks = selectSegmentBlocks(blocks);
    if (segmentBlocks.length === 0) {
      throw new ApiError(FailureReason.NO_TEXT);
    }
    // An earlier attempt may have used the last of the quota; the server repeats it for free.
    if (!isRepeat) {
      assertQuotaRemains(getState());
    }
    const segments = segmentBlocks.map(({ text }) => text);
    const sourceText = segments.join('\n');
    const { resultSegments, detectedLang, missingTerms } = await dispatch(
      callServer('translate', {
        ...request,
        ...selectRequestSettings(getState(), { ...request, text: sourceText }),
        segments,
      }),
    );
    return {
      ...request,
      detectedLang,
      missingTerms,
      sourceText,
      resultText: resultSegments.join('\n'),
      blocks: blocks.map(block => ({
        ...block,
        translation: resultSegments[segmentBlocks.indexOf(block)] ?? null,
      })),
    };
  };
}
