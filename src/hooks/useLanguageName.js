import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function from a language code, or `auto`, to its name in the interface language. */
export function useLanguageName() {
  const { t } = useTranslation('languages');
  return useCallback(code => t(code), [t]);
}
