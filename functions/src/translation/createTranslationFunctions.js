export function createTranslationFunctions() {
  return {};
}
