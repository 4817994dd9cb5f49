export function createFakeExtensionServices() {
  return {};
}
