import {
  createSampleTranslations,
  SAMPLE_GLOSSARY,
  withLanguages,
} from '../../support/sampleRecords.mjs';

const IMPORTED_FILE = {
  name: 'product-terms.csv',
  text: 'Term;Translation\ninvoice;請求書\ndeck;資料\nrelease notes;リリースノート\nworkspace;\ndashboard;ダッシュボード\n',
};

function defineScene(routeName, interact) {
  return {
    options: withLanguages('auto', 'ja'),
    async prepare(phone) {
      await phone.saveRecords('saveTranslation', createSampleTranslations());
      await phone.saveRecords('saveGlossaryEntry', SAMPLE_GLOSSARY);
      await phone.navigate(routeName);
      await interact?.(phone);
    },
  };
}

function searchFor(query) {
  return phone => phone.page.getByRole('searchbox').fill(query);
}

function importFile(file) {
  return async phone => {
    await phone.page.evaluate(
      value =>
        Object.assign(window.tolka.services.documents, { nextFile: value }),
      file,
    );
    await phone.tapButton('Import and export');
    await phone.page
      .getByRole('button', { name: 'Import from a file' })
      .click();
  };
}

export const scenes = {
  'history-empty': { prepare: phone => phone.navigate('History') },
  history: defineScene('History'),
  'history-swiped': defineScene('History', phone =>
    phone.swipeLeft('buenos días', 90),
  ),
  'history-deleted': defineScene('History', phone =>
    phone.swipeLeft('buenos días', 230),
  ),
  'history-no-match': defineScene('History', searchFor('museum')),
  'history-clear': defineScene('History', phone =>
    phone.tapButton('Clear all'),
  ),
  'history-off': defineScene('History', phone =>
    phone.dispatch({ type: 'preferences/setHistoryEnabled', payload: false }),
  ),
  'history-loading': {
    async prepare(phone) {
      await phone.navigate('History');
      await phone.dispatch({
        type: 'persistence/restoreState',
        payload: { records: { isLoaded: false } },
      });
    },
  },
  'history-write-failed': defineScene('History', async phone => {
    await phone.page.evaluate(() => {
      window.tolka.services.storage.setMany = () =>
        Promise.reject(new Error('simulated full disk'));
    });
    await phone.saveRecords(
      'saveTranslation',
      createSampleTranslations().slice(0, 1),
    );
    await phone.getButton('Retry').waitFor();
  }),
  'glossary-unreadable': defineScene('Glossary', phone =>
    phone.dispatch({
      type: 'records/recordsRead',
      payload: {
        records: [],
        problems: { 'records/glossary/1': 'UNREADABLE' },
      },
    }),
  ),
  'glossary-empty': { prepare: phone => phone.navigate('Glossary') },
  glossary: defineScene('Glossary'),
  'glossary-search': defineScene('Glossary', searchFor('invioce')),
  'glossary-edit': defineScene('Glossary', async phone =>
    (await phone.findText('deck')).click(),
  ),
  'glossary-duplicate': defineScene('Glossary', async phone => {
    await phone.tapButton('Add term');
    await phone.page.getByLabel('Term', { exact: true }).fill('Deck');
    await phone.page.getByLabel('Always translate as').fill('資料');
    await phone.tapButton('Save');
  }),
  'glossary-transfer': defineScene('Glossary', phone =>
    phone.tapButton('Import and export'),
  ),
  'glossary-import': defineScene('Glossary', importFile(IMPORTED_FILE)),
  'glossary-import-failed': defineScene(
    'Glossary',
    importFile({ name: 'terms.xlsx', text: 'PK\0\0' }),
  ),
};
