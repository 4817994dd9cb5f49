export function createPreviewExtensionServices() {
  return {};
}
