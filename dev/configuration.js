import { PROJECT_ID } from './stack/addresses.mjs';

export const DEV_CONFIGURATION = {
  firebase: {
    apiKey: 'demo-api-key',
    projectId: PROJECT_ID,
    appId: 'demo-app',
  },
  termsUrl: 'https://tolka.example/terms',
  privacyUrl: 'https://tolka.example/privacy',
  version: '1.0.0',
};
