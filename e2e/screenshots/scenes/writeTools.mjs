import { withLanguages } from '../../support/sampleRecords.mjs';

const REPORT_REQUEST = '¿Puedes enviar el informe para el viernes? Gracias';

function defineScene(
  act,
  { text = REPORT_REQUEST, options = withLanguages('es', 'en') } = {},
) {
  return {
    options: {
      storedSlices: {
        preferences: {
          ...options.storedSlices.preferences,
          frequentLang: 'es',
        },
      },
    },
    async prepare(phone) {
      await phone.setUsage({ writeToolsUsed: 2 });
      await phone.page.getByLabel('Text to translate').fill(text);
      await phone.tapButton('Polish');
      await act?.(phone);
    },
  };
}

async function chooseFormalTone(phone) {
  await phone.tapTab('Tone');
  await phone.page.getByRole('radio', { name: 'Formal' }).click();
}

async function showFormalRewrite(phone) {
  await chooseFormalTone(phone);
  await phone.getButton('Replace').waitFor();
}

function defineFailureScene(arrange) {
  return defineScene(async phone => {
    await arrange(phone);
    await chooseFormalTone(phone);
  });
}

export const scenes = {
  start: defineScene(),
  tone: defineScene(showFormalRewrite),
  'with-meaning': defineScene(showFormalRewrite, {
    text: 'Where is the station?',
    options: withLanguages('en', 'ja'),
  }),
  replies: defineScene(
    async phone => {
      await phone.tapTab('Reply');
      await phone.tapButton('Suggest replies');
      await phone.findText('¡Claro!');
    },
    { text: '¿Cenamos juntos el viernes?' },
  ),
  loading: defineFailureScene(phone => phone.setFault('writeTool', 'STALL')),
  offline: defineFailureScene(phone => phone.setOnline(false)),
  limit: defineScene(phone => phone.setUsage({ writeToolsUsed: 5 })),
  replaced: defineScene(async phone => {
    await showFormalRewrite(phone);
    await phone.tapButton('Replace');
  }),
};
