import { defineCallable } from '../callable/defineCallable.js';
import {
  mergeGuestAccount,
  mergeGuestAccountSchema,
} from './mergeGuestAccount.js';
import { requestCode, requestCodeSchema } from './requestCode.js';
import { verifyCode, verifyCodeSchema } from './verifyCode.js';

const OPTIONS = { memory: '512MiB', concurrency: 40, maxInstances: 10 };

export function createAuthFunctions(dependencies) {
  const defineAuthCallable = (schema, handle) =>
    defineCallable({
      options: OPTIONS,
      schema,
      handler: (request, caller) => handle(dependencies, request, caller),
    });

  return {
    requestCode: defineAuthCallable(requestCodeSchema, requestCode),
    verifyCode: defineAuthCallable(verifyCodeSchema, verifyCode),
    mergeGuestAccount: defineAuthCallable(
      mergeGuestAccountSchema,
      mergeGuestAccount,
    ),
  };
}
