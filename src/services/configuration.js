import { NativeModules } from 'react-native';

/** Returns the settings that the native build took from tolka.config.json. */
export function getConfiguration() {
  const { apiKey, projectId, appId, termsUrl, privacyUrl, version } =
    NativeModules.TolkaConfiguration;
  return {
    firebase: { apiKey, projectId, appId },
    // The keyboard and the share extension call these without the Firebase SDK.
    endpoints: {
      functionsUrl: `https://us-central1-${projectId}.cloudfunctions.net`,
      tokenUrl: `https://securetoken.googleapis.com/v1/token?key=${apiKey}`,
    },
    termsUrl,
    privacyUrl,
    version,
  };
}
