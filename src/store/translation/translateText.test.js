import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { startTestStore } from '../../../dev/testing/startTestStore';
import { createStore } from '../createStore';
import { flushRecords, saveGlossaryEntry, startRecords } from '../records';
import { createEntry } from '../../../dev/testing/createDevice';
import { translateText } from './translateText';

test('applies the stored glossary to a request made while the app is starting', async () => {
  const services = createFakeServices();
  const firstRun = await startTestStore({ services });
  firstRun.store.dispatch(saveGlossaryEntry(createEntry('deck')));
  await firstRun.store.dispatch(flushRecords());
  const store = createStore(services);
  startRecords({ store });

  await store.dispatch(
    translateText({
      text: 'Send me the deck.',
      sourceLang: 'en',
      targetLang: 'ja',
      kind: 'share',
    }),
  );

  expect(services.api.getRequests('translate')).toMatchObject([
    { glossary: [{ sourceTerm: 'deck' }] },
  ]);
});
