import { expect, test } from 'vitest';

import { openPhone } from '../support/openPhone.mjs';
import { createImageShare, sendShare } from '../support/shares.mjs';

test('a share before onboarding and sign-in is translated once, afterwards', async () => {
  const phone = await openPhone({
    platform: 'android',
    initialShare: { text: 'Su habitación está lista.' },
    storedSlices: { onboarding: { isComplete: false } },
  });

  await phone.tapButton('Skip');

  await phone.findText('Your room is ready.');
  await phone.findText('1/20 today');
  expect(await phone.getRequests('translate')).toMatchObject([
    { kind: 'share' },
  ]);
});

test('text in the native language goes to the frequent target and counts once', async () => {
  const phone = await openPhone({ platform: 'android' });

  await sendShare(phone, { text: 'Where is the station?' });

  await phone.findText('¿Dónde está la estación?');
  await phone.findText('1/20 today');
});

test('of several shared images, only those shown are read and counted', async () => {
  const phone = await openPhone({ platform: 'android' });
  await sendShare(
    phone,
    createImageShare(['blank-wall', 'ramen-menu', 'manga']),
  );
  await phone.findText('No text found');

  await phone.tapButton('Next image');

  await phone.findText('Miso ramen');
  await phone.findText('1/20 today');
  expect(await phone.getRequests('ocr')).toHaveLength(2);
});
