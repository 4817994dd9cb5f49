import { defineCallable } from '../callable/defineCallable.js';
import { TRANSLATOR_OPTIONS } from '../config/runtimeOptions.js';
import { writeTool, writeToolSchema } from './writeTool.js';

export function createWritingFunctions(dependencies) {
  return {
    writeTool: defineCallable({
      options: TRANSLATOR_OPTIONS,
      schema: writeToolSchema,
      handler: (request, caller) => writeTool(dependencies, request, caller),
    }),
  };
}
