import { startTestStore } from '../../../dev/testing/startTestStore';
import { deleteTranslations } from '../records';
import { editDraft, selectDraft, selectDraftRowId } from './draft';
import { openText } from './draftActions';

async function translateText(text) {
  const phone = await startTestStore();
  await phone.store.dispatch(openText(text));
  return { ...phone, rowId: selectDraftRowId(phone.store.getState()) };
}

test('leaves no copy of a deleted History row in storage', async () => {
  const { store, services, stop, rowId } = await translateText('Thank you');

  store.dispatch(deleteTranslations([rowId]));
  stop();

  expect(services.storage.items.get('state/draft') ?? '').not.toContain(
    'Thank you',
  );
});

test('keeps text that was edited after the row was saved', async () => {
  const { store, rowId } = await translateText('Thank you');
  store.dispatch(editDraft('A new message'));

  store.dispatch(deleteTranslations([rowId]));

  expect(selectDraft(store.getState())).toMatchObject({
    text: 'A new message',
    result: null,
  });
});
