import { expect, test } from 'vitest';

import { openPhone } from '../support/openPhone.mjs';

const storedSlices = { preferences: { sourceLang: 'en', targetLang: 'ja' } };

async function buyMonthlyPlan(phone) {
  await phone.page.getByRole('radio', { name: /Monthly/ }).click();
  await phone.tapButton('Subscribe for $4.99 a month');
}

const getQuotaChip = ({ page }) =>
  page.getByRole('button', { name: /free translations used today/ });

test('acceptance check 11: the monthly checkout gives Pro, hides the quota chip and allows a 21st translation', async () => {
  const phone = await openPhone({ storedSlices });
  await phone.setUsage({ translationsUsed: 20 });
  await getQuotaChip(phone).waitFor();
  await phone.page
    .getByLabel('Text to translate')
    .fill('Where is the station?');

  await buyMonthlyPlan(phone);
  await phone.tapButton('Continue');

  await phone.findText('駅はどこですか？');
  expect(await getQuotaChip(phone).count()).toBe(0);
  await phone.tapTab('Settings');
  await phone.findText('Pro plan');
});

test('a purchase that was paid but not verified gives Pro after a restart', async () => {
  const phone = await openPhone();
  await phone.setFault('verifyPurchase', 'TIMEOUT');
  await phone.navigate('Paywall');
  await buyMonthlyPlan(phone);
  await phone.findText('Confirming your payment');

  await phone.restart();

  await phone.navigate('Paywall');
  await phone.findText('Renews on');
});

test('deleting a guest clears the phone, and Restore gives the new guest the purchase', async () => {
  const phone = await openPhone();
  const deletedUid = await phone.getUid();
  await phone.saveRecords('saveTranslation', [
    { targetLang: 'es', sourceText: 'Hello', resultText: 'Hola' },
  ]);
  await phone.navigate('Paywall');
  await buyMonthlyPlan(phone);
  await phone.tapButton('Continue');

  await phone.navigate('DeleteAccount');
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete permanently');
  await phone.findText('Your account was deleted');

  await phone.findText('Nothing yet');
  expect(await phone.getUid()).not.toBe(deletedUid);
  await getQuotaChip(phone).click();
  await phone.tapButton('Restore');
  await phone.findText('Welcome to Tolka Pro');
});
