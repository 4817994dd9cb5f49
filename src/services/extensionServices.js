export function createExtensionServices() {
  return {};
}
