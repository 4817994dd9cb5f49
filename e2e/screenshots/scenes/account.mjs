import { createTestAccount } from '../../../dev/testLogins.mjs';
import {
  fillField,
  signIn,
  submitPassword,
  tapLastButton,
} from '../../support/accountActions.mjs';
import {
  createSampleTranslations,
  DECK_ENTRY,
  SAMPLE_GLOSSARY,
} from '../../support/sampleRecords.mjs';

function createEmail() {
  return `traveller.${crypto.randomUUID().slice(0, 6)}@example.com`;
}

/** A scene on the Account screen of a new account, after `arrange`. */
function defineAccountScene(arrange) {
  return {
    async prepare(phone) {
      await signIn(phone, await createTestAccount({ email: createEmail() }));
      await phone.dispatch({ type: 'toast/hideToast' });
      await arrange?.(phone);
    },
  };
}

function defineSignInScene(params, arrange) {
  return {
    async prepare(phone) {
      await phone.navigate('SignIn', params);
      await arrange?.(phone);
    },
  };
}

async function requestCode(phone, fault) {
  await phone.setFault('requestCode', fault);
  await fillField(phone, 'E-mail', createEmail());
  await phone.tapButton('Send code');
}

/** Replaces one method of the sync API with one that has the named outcome, and syncs. */
async function syncWithFault(phone, methodName, outcome) {
  await phone.page.evaluate(
    ([name, outcomeName]) => {
      window.tolka.services.api.sync[name] = {
        stall: () => new Promise(() => {}),
        fail: () => Promise.reject(new Error('the connection was lost')),
        reject: async () => ({ isRejected: true }),
      }[outcomeName];
    },
    [methodName, outcome],
  );
  await phone.dispatch({ type: 'sync/requestSync' });
}

function defineRejectionScene(thunkName, createRecords) {
  return defineAccountScene(async phone => {
    await syncWithFault(phone, 'pushDocuments', 'reject');
    await phone.saveRecords(thunkName, createRecords());
    await phone.findText('Partly synced');
    await phone.dispatch({ type: 'toast/hideToast' });
  });
}

function defineStorageScene(storedValue) {
  return {
    async prepare(phone) {
      await phone.page.evaluate(
        value =>
          window.tolka.services.storage.setItem(
            'records/translations/a',
            value,
          ),
        storedValue,
      );
      await phone.restart();
      await phone.navigate('Account');
    },
  };
}

export const scenes = {
  guest: { prepare: phone => phone.navigate('Account') },
  'sign-in': defineSignInScene(),
  'code-entry': defineSignInScene({}, async phone => {
    await requestCode(phone);
    await fillField(phone, '6-digit code', '408');
  }),
  synced: defineAccountScene(),
  'code-wrong': defineSignInScene({}, async phone => {
    await requestCode(phone);
    await phone.setFault('verifyCode', 'INVALID_CODE');
    await fillField(phone, '6-digit code', '408153');
    await phone.findText('wrong or has expired');
  }),
  'password-wrong': {
    async prepare(phone) {
      await submitPassword(phone, {
        email: createEmail(),
        password: 'forgotten',
      });
      await phone.findText('don’t match');
    },
  },
  'create-invalid': defineSignInScene({ mode: 'create' }, async phone => {
    await fillField(phone, 'E-mail', 'traveller@');
    await fillField(phone, 'New password', 'short');
    await tapLastButton(phone, 'Create account');
  }),
  'reset-password': defineSignInScene({ mode: 'reset' }),
  'sign-in-sending': defineSignInScene({}, phone =>
    requestCode(phone, 'STALL'),
  ),
  'sign-in-mail-failed': defineSignInScene({}, phone =>
    requestCode(phone, 'MAIL_UNAVAILABLE'),
  ),
  'sign-in-offline': defineSignInScene({}, phone => phone.setOnline(false)),
  'sign-in-again': defineAccountScene(phone =>
    phone.navigate('SignIn', { isReauthentication: true }),
  ),
  'syncing-pro': defineAccountScene(async phone => {
    await phone.setPlan('pro');
    await syncWithFault(phone, 'pullDocuments', 'stall');
  }),
  'sync-offline': defineAccountScene(async phone => {
    await phone.setOnline(false);
    await phone.saveRecords('saveGlossaryEntry', SAMPLE_GLOSSARY);
  }),
  'sync-failed': defineAccountScene(phone =>
    syncWithFault(phone, 'pullDocuments', 'fail'),
  ),
  'sync-update-required': defineAccountScene(phone =>
    phone.dispatch({ type: 'sync/newerDocumentFound' }),
  ),
  'rejected-rows': defineRejectionScene('saveTranslation', () =>
    createSampleTranslations().slice(0, 2),
  ),
  'rejected-over-limit': defineRejectionScene('saveGlossaryEntry', () => [
    ...SAMPLE_GLOSSARY,
    ...Array.from({ length: 45 }, (_, index) => ({
      ...DECK_ENTRY,
      sourceTerm: `deck ${index}`,
    })),
  ]),
  'sign-out': defineAccountScene(phone => phone.tapButton('Sign out')),
  'sign-out-warning': defineAccountScene(async phone => {
    const [row, ...rows] = createSampleTranslations();
    await phone.setOnline(false);
    await phone.saveRecords('saveTranslation', [
      { ...row, kind: 'photo', imageUri: 'menu.jpg' },
      ...rows,
    ]);
    await phone.tapButton('Sign out');
  }),
  'session-ended': defineAccountScene(async phone => {
    await phone.saveRecords('saveGlossaryEntry', [DECK_ENTRY]);
    await phone.page.evaluate(() =>
      window.tolka.services.api.account.signOut(),
    );
  }),
  'storage-unreadable': defineStorageScene('{'),
  'storage-newer-format': defineStorageScene('{"version":2}'),
  'storage-full': defineAccountScene(phone =>
    phone.dispatch({ type: 'records/writeFailed' }),
  ),
};
