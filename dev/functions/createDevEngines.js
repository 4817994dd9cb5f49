export function createDevEngines() {
  return {};
}
