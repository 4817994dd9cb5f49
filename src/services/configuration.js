import { NativeModules } from 'react-native';

/** Returns the settings that the native build took from tolka.config.json. */
export function getConfiguration() {
  const { apiKey, projectId, appId, termsUrl, privacyUrl, version } =
    NativeModules.TolkaConfiguration;
  return {
    firebase: { apiKey, projectId, appId },
    termsUrl,
    privacyUrl,
    version,
  };
}
