import {
  LOGIN_CODE_PATTERN,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@tolka/common';
import { z } from 'zod';

import { enforceRateLimit } from '../quota/rateLimit.js';
import { claimAccount } from './claimAccount.js';
import { emailSchema } from './emailSchema.js';
import { consumeLoginCode } from './loginCodes.js';

const CALLER_RATE_LIMIT = {
  name: 'codeAttemptsPerCaller',
  limit: 30,
  windowMs: 60 * 60 * 1000,
};

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: z.string().regex(LOGIN_CODE_PATTERN),
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH)
    .max(MAX_PASSWORD_LENGTH)
    .nullish(),
});

/** Exchanges a login code for a custom token. With `password` it creates or resets a password. */
export async function verifyCode(dependencies, request, caller) {
  await enforceRateLimit(dependencies, {
    ...CALLER_RATE_LIMIT,
    subject: caller.uid,
  });
  await consumeLoginCode(dependencies, request.email, request.code);
  const uid = await claimAccount(dependencies, request, caller);
  return { customToken: await dependencies.auth.createCustomToken(uid) };
}
