export function createOcrFunctions() {
  return {};
}
