import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import {
  deleteRow,
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/screenActions';
import {
  importGlossaryEntries,
  selectGlossaryEntries,
} from '../../store/records';

const PAIR = { sourceLang: 'en', targetLang: 'es' };
const INVOICE = { ...PAIR, sourceTerm: 'invoice', targetTerm: 'factura' };
const ROADMAP = {
  sourceLang: 'en',
  targetLang: 'ja',
  sourceTerm: 'roadmap',
  targetTerm: 'ロードマップ',
};
const FULL_GLOSSARY = Array.from({ length: 50 }, (_, index) => ({
  ...PAIR,
  sourceTerm: `term ${index}`,
  targetTerm: 'término',
}));

async function openGlossary(entries = []) {
  const app = await renderApp();
  await app.dispatch(importGlossaryEntries(entries));
  await app.navigate('Glossary');
  return {
    ...app,
    getEntries: () => selectGlossaryEntries(app.store.getState()),
  };
}

async function addTerm(sourceTerm, targetTerm) {
  await pressButton('Add term');
  await fillField('Term', sourceTerm);
  await fillField('Always translate as', targetTerm);
  await pressButton('Save');
}

test('shows the empty state', async () => {
  await openGlossary();

  expect(screen.getByText('No saved terms yet')).toBeOnTheScreen();
});

test('adds a trimmed term for the current language pair', async () => {
  const { getEntries } = await openGlossary();

  await addTerm(' invoice ', 'factura');

  expect(getEntries()).toMatchObject([{ ...INVOICE, enabled: true }]);
});

test.each([
  ['a duplicate in another case and width', 'ＩNVOICE ', 'Term already saved'],
  ['an empty term', ' ', 'A term and its translation are both needed'],
  [
    'a term over 100 characters',
    'a'.repeat(101),
    'A term can have up to 100 characters',
  ],
])('rejects %s', async (_description, sourceTerm, expectedMessage) => {
  await openGlossary([INVOICE]);

  await addTerm(sourceTerm, 'recibo');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('edits an entry', async () => {
  const { getEntries } = await openGlossary([INVOICE]);
  await pressButton(/invoice/);
  await fillField('Always translate as', 'recibo');

  await pressButton('Save');

  expect(getEntries()).toMatchObject([
    { sourceTerm: 'invoice', targetTerm: 'recibo' },
  ]);
});

test('asks before discarding typed text', async () => {
  await openGlossary();
  await pressButton('Add term');
  await fillField('Term', 'invoice');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('disables an entry with its switch', async () => {
  const { getEntries } = await openGlossary([INVOICE]);

  await pressControl('switch', 'Use “invoice” in translations');

  expect(getEntries()).toMatchObject([{ enabled: false }]);
});

test('restores a deleted entry on Undo', async () => {
  const { getEntries } = await openGlossary([INVOICE]);
  await deleteRow(/invoice/);

  await pressButton('Undo');

  expect(getEntries()).toMatchObject([INVOICE]);
});

test('finds a misspelt term', async () => {
  await openGlossary([INVOICE, ROADMAP]);

  await fillField('Search terms', 'invioce');

  expect(screen.getByText('factura')).toBeOnTheScreen();
  expect(screen.queryByText('roadmap')).toBeNull();
});

test('filters by language pair', async () => {
  await openGlossary([INVOICE, ROADMAP]);

  await pressControl('radio', 'EN → JA');

  expect(screen.getByText('roadmap')).toBeOnTheScreen();
  expect(screen.queryByText('invoice')).toBeNull();
});

test('opens the paywall at the free cap', async () => {
  const { getRouteName } = await openGlossary(FULL_GLOSSARY);

  await pressButton('Add term');

  expect(getRouteName()).toBe('Paywall');
});

test('resumes adding a term after an upgrade', async () => {
  const { services, navigate } = await openGlossary(FULL_GLOSSARY);
  await pressButton('Add term');

  await act(async () => services.api.upgradeToPro());
  await navigate('Glossary', undefined, { pop: true });

  expect(await screen.findByText('New term')).toBeOnTheScreen();
});

test('shows the reason for each rejected row before importing', async () => {
  const { services, getEntries } = await openGlossary();
  services.documents.nextFile = {
    name: 'terms.csv',
    text: 'invoice,factura\nInvoice,recibo',
  };

  await pressButton('Import from a file');

  expect(screen.getByText('Term already saved')).toBeOnTheScreen();
  expect(getEntries()).toEqual([]);
});

test('imports the accepted rows', async () => {
  const { services, getEntries } = await openGlossary();
  services.documents.nextFile = {
    name: 'terms.csv',
    text: 'invoice,factura\nworkspace,',
  };
  await pressButton('Import from a file');

  await pressButton('Import 1 term');

  expect(getEntries()).toMatchObject([INVOICE]);
});

test('refuses a file over 2 MB', async () => {
  const { services } = await openGlossary();
  services.documents.nextFile = {
    name: 'terms.csv',
    text: 'a,b\n'.repeat(600_000),
  };

  await pressButton('Import from a file');

  expect(screen.getByText(/larger than 2 MB/)).toBeOnTheScreen();
});

test('exports the glossary as a CSV file', async () => {
  const { services } = await openGlossary([INVOICE]);
  await pressButton('Import and export');

  await pressButton(/Export all terms/);

  expect(services.documents.sharedFiles[0].text).toContain(
    'invoice,factura,en,es',
  );
});
