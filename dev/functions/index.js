import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '../../functions/src/createFunctions.js';
import { createDevEngines } from './createDevEngines.js';
import { createDevMailer } from './createDevMailer.js';
import { createDevStores } from './createDevStores.js';

const app = initializeApp();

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
  hashKey: 'development-hash-key',
  engines: createDevEngines(),
  mailer: createDevMailer(),
  stores: createDevStores(),
});
