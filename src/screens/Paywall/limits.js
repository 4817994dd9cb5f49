import {
  FREE_GLOSSARY_ENTRY_COUNT,
  FREE_TRANSLATIONS_PER_DAY,
  FREE_WRITE_TOOLS_PER_DAY,
} from '@tolka/common';

/** The limits of the free plan, by the `limitName` that opens the paywall. */
export const FREE_LIMITS = {
  translations: { limit: FREE_TRANSLATIONS_PER_DAY, isDaily: true },
  writeTools: { limit: FREE_WRITE_TOOLS_PER_DAY, isDaily: true },
  glossary: { limit: FREE_GLOSSARY_ENTRY_COUNT, isDaily: false },
};
