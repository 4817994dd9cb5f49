import { z } from 'zod';

import { enforceRateLimit } from '../quota/rateLimit.js';
import { emailSchema } from './emailSchema.js';
import { composeLoginCodeMail } from './loginCodeMail.js';
import { generateLoginCode, storeLoginCode } from './loginCodes.js';

const HOUR_MS = 60 * 60 * 1000;

export const requestCodeSchema = z.object({
  email: emailSchema,
  languageCode: z.string().max(35).nullish(),
});

// The caller's limits come first, so that a blocked caller cannot use up an address's allowance.
function listRateLimits(email, { uid, ipAddress }) {
  return [
    { name: 'codesPerCaller', subject: uid, limit: 10, windowMs: HOUR_MS },
    {
      name: 'codesPerIpAddress',
      subject: ipAddress,
      limit: 300,
      windowMs: HOUR_MS,
    },
    { name: 'codesPerEmail', subject: email, limit: 5, windowMs: HOUR_MS / 4 },
    {
      name: 'dailyCodesPerEmail',
      subject: email,
      limit: 20,
      windowMs: 24 * HOUR_MS,
    },
  ];
}

/** Mails a login code. It never looks the address up, so it cannot reveal whether an account exists. */
export async function requestCode(
  dependencies,
  { email, languageCode },
  caller,
) {
  for (const rateLimit of listRateLimits(email, caller)) {
    await enforceRateLimit(dependencies, rateLimit);
  }
  const code = generateLoginCode();
  // Stored after sending, so that a failed delivery leaves the previous code valid.
  await dependencies.mailer.send({
    to: email,
    ...composeLoginCodeMail(code, languageCode),
  });
  await storeLoginCode(dependencies, email, code);
  return {};
}
