import { createFakeTranslator } from './createFakeTranslator.js';

export function createDevEngines() {
  return { translator: createFakeTranslator() };
}
