export function createDevMailer() {
  return {};
}
