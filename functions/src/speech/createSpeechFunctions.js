export function createSpeechFunctions() {
  return {};
}
