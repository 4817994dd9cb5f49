import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/screenActions';
import { createDeferredHandler } from '../../../dev/testing/voiceActions';
import { ApiError } from '../../api/ApiError';
import { openTranslation } from '../../store/draft/draftActions';
import {
  saveGlossaryEntry,
  saveTranslation,
  selectTranslationById,
} from '../../store/records';

const ROW = {
  id: 'row',
  sourceLang: 'en',
  targetLang: 'ja',
  sourceText: 'Send the deck',
  resultText: 'スライドを送って',
  romanization: 'Suraido o okutte',
};
const REWRITE = {
  outputs: ['スライドをお送りください'],
  outputTranslations: ['Please send the deck'],
};

async function openWriteTools({
  row = ROW,
  writeTool = () => REWRITE,
  ...options
} = {}) {
  const app = await renderApp({ handlers: { writeTool }, ...options });
  await app.dispatch(saveTranslation(row));
  await app.dispatch(openTranslation(row));
  await pressButton('Polish');
  return {
    ...app,
    getRow: () => selectTranslationById(app.store.getState(), row.id),
  };
}

async function chooseTone(name) {
  await pressControl('tab', 'Tone');
  await pressControl('radio', name);
}

test('spends none of a free user’s uses until they ask', async () => {
  const { services } = await openWriteTools();

  await pressControl('tab', 'Reply');

  expect(services.api.getRequests('writeTool')).toEqual([]);
});

test('polishes at once for Pro, and shows the meaning in the user’s language', async () => {
  await openWriteTools({ isPro: true });

  expect(await screen.findByText('Please send the deck')).toBeOnTheScreen();
});

test('sends the tone, the text’s language and its glossary terms', async () => {
  const { services, dispatch } = await openWriteTools();
  await dispatch(
    saveGlossaryEntry({
      sourceLang: 'en',
      targetLang: 'ja',
      sourceTerm: 'deck',
      targetTerm: 'スライド',
    }),
  );

  await chooseTone('Formal');

  expect(services.api.getRequests('writeTool')).toMatchObject([
    {
      mode: 'tone',
      tone: 'formal',
      inputText: ROW.resultText,
      languageCode: 'ja',
      protectedTerms: ['スライド'],
      nativeLang: 'en',
    },
  ]);
});

test('Replace changes the translation and drops its romanization', async () => {
  const { getRow } = await openWriteTools();
  await pressButton('Polish this text');

  await pressButton('Replace');

  expect(getRow()).toMatchObject({
    resultText: REWRITE.outputs[0],
    romanization: null,
  });
});

test('Undo restores the replaced translation', async () => {
  const { getRow } = await openWriteTools();
  await pressButton('Polish this text');
  await pressButton('Replace');

  await pressButton('Undo');

  expect(getRow()).toMatchObject(ROW);
});

test('Undo leaves a later translation alone', async () => {
  const { dispatch } = await openWriteTools();
  await pressButton('Polish this text');
  await pressButton('Replace');
  const laterRow = {
    ...ROW,
    id: 'later',
    sourceText: 'Yes',
    resultText: 'はい',
  };
  await dispatch(saveTranslation(laterRow));
  await dispatch(openTranslation(laterRow));

  await pressButton('Undo');

  expect(screen.getByText('はい')).toBeOnTheScreen();
});

test('replies answer a received message in its own language, and can be copied', async () => {
  const { services } = await openWriteTools({
    row: {
      id: 'row',
      sourceLang: 'auto',
      detectedLang: 'es',
      targetLang: 'en',
      sourceText: '¿Vienes?',
      resultText: 'Coming?',
    },
    writeTool: () => ({
      outputs: ['Sí', 'No', '¿Cuándo?'],
      outputTranslations: null,
    }),
  });
  await pressControl('tab', 'Reply');
  await pressButton('Suggest replies');

  await pressButton('Copy “¿Cuándo?”');

  expect(services.api.getRequests('writeTool')).toMatchObject([
    { inputText: '¿Vienes?', languageCode: 'es' },
  ]);
  expect(await services.clipboard.getText()).toBe('¿Cuándo?');
});

test('a slow response for an earlier tone does not replace the selected tone’s', async () => {
  const writeTool = createDeferredHandler();
  await openWriteTools({ writeTool: writeTool.handler });
  await chooseTone('Formal');
  await chooseTone('Friendly');

  await writeTool.respond(1, { outputs: ['friendly'] });
  await writeTool.respond(0, { outputs: ['formal'] });

  expect(screen.getByText('friendly', { exact: true })).toBeOnTheScreen();
});

test('returning to a tone sends no second request', async () => {
  const { services } = await openWriteTools();

  await chooseTone('Formal');
  await chooseTone('Friendly');
  await chooseTone('Formal');

  expect(services.api.getRequests('writeTool')).toHaveLength(2);
});

test('retries after a timeout', async () => {
  await openWriteTools({
    writeTool: jest
      .fn(() => REWRITE)
      .mockRejectedValueOnce(new ApiError('TIMEOUT')),
  });
  await pressButton('Polish this text');

  await pressButton('Retry');

  expect(
    await screen.findByRole('button', { name: 'Replace' }),
  ).toBeOnTheScreen();
});

test('at the daily limit a tone opens the paywall and sends nothing', async () => {
  const { services, getRouteName } = await openWriteTools({
    quota: { writeToolsUsed: 5 },
  });

  await chooseTone('Formal');

  expect(getRouteName()).toBe('Paywall');
  expect(services.api.getRequests('writeTool')).toEqual([]);
});

test('retries the day’s last use when its response was lost', async () => {
  const { services } = await openWriteTools({ quota: { writeToolsUsed: 4 } });
  services.api.handlers.writeTool = jest
    .fn(() => REWRITE)
    .mockImplementationOnce(() => {
      services.api.incrementQuota('writeToolsUsed');
      throw new ApiError('TIMEOUT');
    });
  await pressButton('Polish this text');

  await pressButton('Retry');

  expect(
    await screen.findByRole('button', { name: 'Replace' }),
  ).toBeOnTheScreen();
});
