export function createWritingFunctions() {
  return {};
}
