import { isValidEmail, normalizeEmail } from '@tolka/common';
import { z } from 'zod';

export const emailSchema = z
  .string()
  .refine(isValidEmail, 'expected one e-mail address')
  .transform(normalizeEmail);
