import { createSampleTranslations } from '../../support/sampleRecords.mjs';

function defineScene(interact) {
  return {
    async prepare(phone) {
      await phone.saveRecords('saveTranslation', createSampleTranslations());
      await phone.setUsage({ translationsUsed: 7, writeToolsUsed: 2 });
      await phone.tapTab('Settings');
      await interact?.(phone);
    },
  };
}

function tapRow(name) {
  return phone => phone.page.getByRole('button', { name }).click();
}

export const scenes = {
  free: defineScene(),
  pro: defineScene(phone => phone.setPlan('pro')),
  appearance: defineScene(tapRow('Appearance')),
  'history-off': defineScene(phone =>
    phone.page.getByRole('switch', { name: 'Save history' }).click(),
  ),
  languages: defineScene(tapRow('Default languages')),
  licences: defineScene(tapRow('Licences')),
  'licence-text': defineScene(async phone => {
    await tapRow('Licences')(phone);
    await tapRow('Mozc dictionary')(phone);
  }),
  privacy: defineScene(tapRow('Privacy')),
};
