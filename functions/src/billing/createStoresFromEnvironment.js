import { StoreName } from '@tolka/common';

import { createAppStore } from './appStore/createAppStore.js';
import { createPlayApi } from './play/createPlayApi.js';
import { createPlayStore } from './play/createPlayStore.js';

// Apple Root CA - G3, valid until April 2039.
const APPLE_ROOT_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';
const PLAY_API_URL = 'https://androidpublisher.googleapis.com';
const PLAY_API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

function getEnvironments() {
  return (process.env.APP_STORE_ENVIRONMENTS || 'Production')
    .split(',')
    .map(environment => environment.trim());
}

/**
 * Builds the real store verifiers, whose settings and libraries load on first use. They need no
 * secret: Apple's data is verified with public keys, and Play takes the runtime service account.
 */
export function createStoresFromEnvironment() {
  let googleAuth;
  let keySet;

  async function getAccessToken() {
    const { GoogleAuth } = await import('google-auth-library');
    googleAuth ??= new GoogleAuth({ scopes: PLAY_API_SCOPE });
    return googleAuth.getAccessToken();
  }

  async function getPushSettings() {
    const { createRemoteJWKSet } = await import('jose');
    keySet ??= createRemoteJWKSet(new URL(GOOGLE_KEYS_URL));
    return {
      keySet,
      audience: process.env.PLAY_PUSH_AUDIENCE,
      serviceAccount: process.env.PLAY_PUSH_SERVICE_ACCOUNT,
    };
  }

  return {
    [StoreName.APP_STORE]: createAppStore({
      rootFingerprint: APPLE_ROOT_FINGERPRINT,
      getEnvironments,
    }),
    [StoreName.PLAY]: createPlayStore({
      api: createPlayApi({ baseUrl: PLAY_API_URL, getAccessToken }),
      getPushSettings,
      clock: Date,
    }),
  };
}
