import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit, setGlobalOptions } from 'firebase-functions';
import { defineSecret, defineString } from 'firebase-functions/params';

import {
  createMailerFromEnvironment,
  MAILER_SECRET_NAMES,
} from './src/auth/createMailerFromEnvironment.js';
import { createStoresFromEnvironment } from './src/billing/createStoresFromEnvironment.js';
import { createFunctions } from './src/createFunctions.js';
import { createEnginesFromEnvironment } from './src/engines/createEngines.js';

const MIN_HASH_KEY_LENGTH = 32;

// A deploy stops to ask for any declared setting or secret that has no value.
defineString('LANGUAGE_MODEL_URL');
defineString('LANGUAGE_MODEL_NAME');
defineString('MODEL_REGISTRY_URL');
setGlobalOptions({
  secrets: ['HASH_KEY', 'ENGINE_TOKENS', ...MAILER_SECRET_NAMES].map(name =>
    defineSecret(name),
  ),
});

const app = initializeApp();
const hashKey = process.env.HASH_KEY ?? '';
const engines = {};

// A deploy loads this file without settings or secrets, so they are checked at the first request.
onInit(() => {
  if (hashKey.length < MIN_HASH_KEY_LENGTH) {
    throw new Error(
      `the secret HASH_KEY must have at least ${MIN_HASH_KEY_LENGTH} characters`,
    );
  }
  Object.assign(engines, createEnginesFromEnvironment(process.env));
});

export const {
  translate,
  commitPreview,
  getCapabilities,
  clearCache,
  writeTool,
  speak,
  transcribe,
  ocr,
  requestCode,
  verifyCode,
  mergeGuestAccount,
  preparePurchase,
  verifyPurchase,
  appStoreNotifications,
  playNotifications,
  deleteAccount,
  purgeExpiredData,
} = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  clock: Date,
  hashKey,
  engines,
  mailer: createMailerFromEnvironment(),
  stores: createStoresFromEnvironment(),
});
