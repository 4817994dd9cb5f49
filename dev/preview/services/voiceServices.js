export function createPreviewVoiceServices() {
  return {};
}
