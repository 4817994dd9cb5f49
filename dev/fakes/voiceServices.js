export function createFakeVoiceServices() {
  return {};
}
