import { FUNCTIONS_URL, getUrl, PROJECT_ID } from './stack/addresses.mjs';

export const DEV_CONFIGURATION = {
  firebase: {
    apiKey: 'demo-api-key',
    projectId: PROJECT_ID,
    appId: 'demo-app',
  },
  endpoints: {
    functionsUrl: FUNCTIONS_URL,
    tokenUrl: `${getUrl('auth')}/securetoken.googleapis.com/v1/token?key=demo-api-key`,
  },
  termsUrl: 'https://tolka.example/terms',
  privacyUrl: 'https://tolka.example/privacy',
  version: '1.0.0',
};
