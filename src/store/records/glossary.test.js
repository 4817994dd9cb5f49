import { FREE_GLOSSARY_ENTRY_COUNT as LIMIT } from '@tolka/common';

import { setPlan } from '../session';
import {
  deleteGlossaryEntry,
  importGlossaryEntries,
  restoreGlossaryEntry,
  saveGlossaryEntry,
  selectGlossaryEntries,
} from '.';
import {
  createEntries,
  createEntry,
  startDevice,
} from '../../../dev/testing/createDevice';

async function startWithEntries(entries) {
  const device = await startDevice();
  device.dispatch(setPlan({ plan: 'pro', planRenewsAtMs: Infinity }));
  device.dispatch(importGlossaryEntries(entries));
  device.dispatch(setPlan({ plan: 'free', planRenewsAtMs: null }));
  return device;
}

test.each([
  'café deck',
  ' CAFÉ   Deck ',
  'cafe\u0301 deck',
  'ｃａｆé　ｄｅｃｋ',
])('refuses %j as a duplicate', async sourceTerm => {
  const device = await startWithEntries([createEntry('café deck')]);

  expect(device.dispatch(saveGlossaryEntry(createEntry(sourceTerm)))).toEqual({
    error: 'DUPLICATE',
  });
});

test('refuses an edit that makes a duplicate', async () => {
  const device = await startWithEntries([
    createEntry('deck'),
    createEntry('desk', { id: 'desk' }),
  ]);

  expect(
    device.dispatch(saveGlossaryEntry({ id: 'desk', sourceTerm: 'Deck' })),
  ).toEqual({ error: 'DUPLICATE' });
});

test('accepts the same term for another language pair', async () => {
  const device = await startWithEntries([createEntry('deck')]);

  expect(
    device.dispatch(
      saveGlossaryEntry(createEntry('deck', { targetLang: 'es' })),
    ),
  ).toHaveProperty('entry');
});

test('refuses a new entry at the free limit', async () => {
  const device = await startWithEntries(createEntries(LIMIT));

  expect(device.dispatch(saveGlossaryEntry(createEntry('deck')))).toEqual({
    error: 'LIMIT',
  });
});

test('allows an edit above the free limit', async () => {
  const device = await startWithEntries([
    ...createEntries(LIMIT),
    createEntry('deck', { id: 'deck' }),
  ]);

  const { entry } = device.dispatch(
    saveGlossaryEntry({ id: 'deck', enabled: false }),
  );

  expect(entry).toMatchObject({ sourceTerm: 'deck', enabled: false });
});

test('undoes a deletion above the free limit', async () => {
  const device = await startWithEntries([
    ...createEntries(LIMIT),
    createEntry('deck', { id: 'deck' }),
  ]);

  device.dispatch(
    restoreGlossaryEntry(device.dispatch(deleteGlossaryEntry('deck'))),
  );

  expect((await device.restart()).select(selectGlossaryEntries)).toHaveLength(
    LIMIT + 1,
  );
});

test('refuses to undo a deletion when the term was added again', async () => {
  const device = await startWithEntries([createEntry('deck', { id: 'deck' })]);
  const deletedEntry = device.dispatch(deleteGlossaryEntry('deck'));
  device.dispatch(saveGlossaryEntry(createEntry('deck')));

  expect(device.dispatch(restoreGlossaryEntry(deletedEntry))).toEqual({
    error: 'DUPLICATE',
  });
});

test('gives the reason for each entry that an import rejects', async () => {
  const device = await startWithEntries(createEntries(LIMIT - 1));
  const entries = ['term 0', 'deck', 'DECK', 'desk'].map(term =>
    createEntry(term),
  );

  expect(device.dispatch(importGlossaryEntries(entries))).toEqual({
    accepted: [entries[1]],
    rejected: [
      { entry: entries[0], error: 'DUPLICATE' },
      { entry: entries[2], error: 'DUPLICATE' },
      { entry: entries[3], error: 'LIMIT' },
    ],
  });
});
