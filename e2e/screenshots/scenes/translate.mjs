import {
  createSampleTranslations,
  DECK_ENTRY,
  SAMPLE_GLOSSARY,
  withLanguages,
} from '../../support/sampleRecords.mjs';

const TO_JAPANESE = withLanguages('auto', 'ja');

async function addRecords(phone) {
  await phone.saveRecords('saveTranslation', createSampleTranslations());
  await phone.saveRecords('saveGlossaryEntry', SAMPLE_GLOSSARY);
  await phone.dispatch({ type: 'onboarding/dismissSetupCard' });
  await phone.setUsage({ translationsUsed: 6 });
}

/** A scene that types `text`, after `arrange`, and waits for `expectedText`. */
function defineTypingScene(
  text,
  expectedText,
  { options = TO_JAPANESE, arrange } = {},
) {
  return {
    options,
    async prepare(phone) {
      await addRecords(phone);
      await arrange?.(phone);
      await phone.page.getByLabel('Text to translate').fill(text);
      await (expectedText
        ? phone.findText(expectedText)
        : phone.getButton('Copy').waitFor());
    },
  };
}

const withFault = fault => ({
  arrange: phone => phone.setFault('translate', fault),
});

export const scenes = {
  'first-launch': {},
  empty: { options: TO_JAPANESE, prepare: addRecords },
  result: defineTypingScene('Where is the station?'),
  loading: defineTypingScene(
    'Where is the station?',
    'Japanese',
    withFault('STALL'),
  ),
  'glossary-flagged': defineTypingScene(
    'Send me the deck.',
    'Glossary term not used',
    withFault({
      resultText: '資料を送ってください。',
      romanization: 'Shiryō o okutte kudasai.',
      missingTerms: [DECK_ENTRY],
    }),
  ),
  offline: defineTypingScene(
    'Is breakfast included?',
    'Reconnect to translate',
    { arrange: phone => phone.setOnline(false) },
  ),
  timeout: defineTypingScene(
    'Where is the station?',
    'taking too long',
    withFault('TIMEOUT'),
  ),
  refused: defineTypingScene(
    'Where is the station?',
    'Couldn’t translate',
    withFault('REFUSED'),
  ),
  'same-language': defineTypingScene(
    '駅はどこですか？',
    'Already in target language',
  ),
  'too-long': defineTypingScene(
    'Please keep the receipt. '.repeat(210),
    'too long',
  ),
  limit: defineTypingScene('Where is the station?', 'You’ve used today’s', {
    async arrange(phone) {
      await phone.setUsage({ translationsUsed: 20 });
      await phone.dispatch({
        type: 'draft/markPaywallShown',
        payload: new Date().toISOString().slice(0, 10),
      });
    },
  }),
  'right-to-left': defineTypingScene('Is the WiFi free?', null, {
    options: withLanguages('en', 'ar'),
    ...withFault({ resultText: 'هل شبكة WiFi مجانية؟' }),
  }),
  'long-german': defineTypingScene(
    'Please note that the speed limit also applies to bicycles. Your insurance documents must be shown at the reception desk before departure.',
    null,
    {
      options: withLanguages('en', 'de'),
      ...withFault({
        resultText:
          'Bitte beachten Sie, dass die Geschwindigkeitsbegrenzung auch für Fahrräder gilt. Ihre Haftpflichtversicherungsunterlagen sind vor der Abreise an der Rezeption vorzulegen.',
      }),
    },
  ),
  saved: {
    options: TO_JAPANESE,
    async prepare(phone) {
      await phone.page
        .getByLabel('Text to translate')
        .fill('Where is the station?');
      await phone.tapButton('Save to phrasebook');
    },
  },
  'language-picker': {
    options: TO_JAPANESE,
    prepare: phone => phone.tapButton('Target language: Japanese'),
  },
  'language-search': {
    async prepare(phone) {
      await phone.tapButton('Source language: Detect language');
      // Hovering waits for the sheet to stop moving.
      await phone.page.getByRole('searchbox').hover();
      await phone.page.getByRole('searchbox').fill('chin');
    },
  },
  crash: defineTypingScene('Good evening', 'Something went wrong', {
    arrange: phone =>
      phone.page.evaluate(() => {
        window.tolka.services.Skeleton = () => {
          throw new Error('simulated rendering failure');
        };
      }),
  }),
};
