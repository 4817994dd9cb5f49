export function createDevStores() {
  return {};
}
