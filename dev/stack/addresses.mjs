export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-tolka';

// The emulator ports are also declared in firebase.dev.json.
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 2525,
  inbox: 2580,
  metro: 8081,
  preview: 5173,
};

export function getUrl(serviceName) {
  return `http://${HOST}:${PORTS[serviceName]}`;
}

export const FUNCTIONS_URL = `${getUrl('functions')}/${PROJECT_ID}/us-central1`;

/** Points the Admin SDK at the emulators and keeps it from probing for a metadata server. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};
