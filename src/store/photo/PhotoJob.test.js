import { MAX_SEGMENT_COUNT } from '@tolka/common';

import { createBlock, OCR_RESPONSE } from '../../../dev/testing/photoFixtures';
import { startTestStore } from '../../../dev/testing/startTestStore';
import { ApiError } from '../../api/ApiError';
import { saveGlossaryEntry, selectTranslations } from '../records';
import { selectQuota } from '../session';
import { PhotoJob, PhotoStatus } from './PhotoJob';

const TO_ENGLISH = { sourceLang: 'ja', targetLang: 'en' };
const TO_SPANISH = { sourceLang: 'ja', targetLang: 'es' };
const BOX = { x: 0, y: 0, width: 100, height: 40 };

async function setUp(blocks = OCR_RESPONSE.blocks) {
  const { store, services } = await startTestStore({
    handlers: { ocr: () => ({ ...OCR_RESPONSE, blocks }) },
  });
  const job = new PhotoJob(store, {
    imageSource: { uri: 'file:///menu.jpg' },
    kind: 'share',
    ...TO_ENGLISH,
  });
  return {
    store,
    job,
    ...services,
    getRows: () => selectTranslations(store.getState()),
  };
}

/** Runs `action` while the next `translate` request is in flight. */
function interceptTranslate(api, action) {
  const { translate } = api.handlers;
  api.handlers.translate = async request => {
    api.handlers.translate = translate;
    await action();
    return translate(request);
  };
}

test('counts a photo once and records it with its kind, file and blocks', async () => {
  const { store, job, getRows } = await setUp();

  await job.translate();

  expect(selectQuota(store.getState()).translationsUsed).toBe(1);
  expect(getRows()).toMatchObject([
    {
      kind: 'share',
      imageUri: 'photo-1.jpeg',
      sourceText: '醤油ラーメン\n枝豆',
      blocks: [
        { translation: '[en] 醤油ラーメン' },
        { translation: null },
        { translation: '[en] 枝豆' },
      ],
    },
  ]);
});

test('sends the glossary entries that occur in the photo', async () => {
  const { store, job, api } = await setUp();
  store.dispatch(
    saveGlossaryEntry({
      ...TO_ENGLISH,
      sourceTerm: '枝豆',
      targetTerm: 'green soybeans',
    }),
  );

  await job.translate();

  expect(api.getRequests('translate')).toMatchObject([
    { glossary: [{ targetTerm: 'green soybeans' }] },
  ]);
});

test('translates into another language without a second upload', async () => {
  const { job, api, getRows } = await setUp();
  await job.translate();

  await job.translate(TO_SPANISH);

  expect(api.getRequests('ocr')).toHaveLength(1);
  expect(
    getRows()
      .map(row => row.targetLang)
      .sort(),
  ).toEqual(['en', 'es']);
});

test('returns to an earlier language without a request', async () => {
  const { job, api } = await setUp();
  await job.translate();
  await job.translate(TO_SPANISH);

  await job.translate(TO_ENGLISH);

  expect(api.getRequests('translate')).toHaveLength(2);
  expect(job.getState()).toMatchObject({
    status: PhotoStatus.TRANSLATED,
    targetLang: 'en',
  });
});

test('reads the photo again for another source language', async () => {
  const { job, api } = await setUp();
  await job.translate();

  await job.translate({ sourceLang: 'zh-Hant', targetLang: 'en' });

  expect(api.getRequests('ocr')).toMatchObject([
    { sourceLang: 'ja' },
    { sourceLang: 'zh-Hant' },
  ]);
});

test('retries a failed translation without a second upload', async () => {
  const { job, api } = await setUp();
  interceptTranslate(api, () => Promise.reject(new ApiError('TIMEOUT')));
  await job.translate();
  expect(job.getState().failureReason).toBe('TIMEOUT');

  await job.translate();

  expect(job.getState().status).toBe(PhotoStatus.TRANSLATED);
  expect(api.getRequests('ocr')).toHaveLength(1);
});

test('retries at the limit when the lost response used the last translation', async () => {
  const { job, api } = await setUp();
  interceptTranslate(api, () => {
    api.state.quota.set({ ...api.state.quota.get(), translationsUsed: 20 });
    throw new ApiError('TIMEOUT');
  });
  await job.translate();

  await job.translate();

  expect(job.getState().status).toBe(PhotoStatus.TRANSLATED);
});

test('ignores a slow response for a language that has since changed', async () => {
  const { job, api, getRows } = await setUp();
  interceptTranslate(api, () => job.translate(TO_SPANISH));

  await job.translate();

  expect(getRows()).toMatchObject([
    { id: job.getState().translationId, targetLang: 'es' },
  ]);
});

test('shows the earlier translation again when a new one is cancelled', async () => {
  const { job, api, getRows } = await setUp();
  await job.translate();
  interceptTranslate(api, job.cancel);

  await job.translate(TO_SPANISH);

  expect(getRows()).toMatchObject([
    { id: job.getState().translationId, targetLang: 'en' },
  ]);
});

test('finds no text in a photo of only numbers, and sends no translation request', async () => {
  const { job, api } = await setUp([createBlock('12:45', BOX)]);

  await job.translate();

  expect(job.getState().failureReason).toBe('NO_TEXT');
  expect(api.getRequests('translate')).toEqual([]);
});

test.each([
  [
    'count',
    Array.from({ length: 310 }, () => createBlock('word', BOX)),
    MAX_SEGMENT_COUNT,
  ],
  [
    'length',
    Array.from({ length: 4 }, () => createBlock('a'.repeat(4000), BOX)),
    2,
  ],
])(
  'sends only the blocks within the segment %s limit',
  async (_name, blocks, expectedCount) => {
    const { job, api } = await setUp(blocks);

    await job.translate();

    expect(api.getRequests('translate')[0].segments).toHaveLength(
      expectedCount,
    );
  },
);

test('keeps the photo of a recorded row when disposed', async () => {
  const { job, photoFiles } = await setUp();
  await job.translate();

  await job.dispose();

  expect([...photoFiles.fileNames]).toEqual(['photo-1.jpeg']);
});
