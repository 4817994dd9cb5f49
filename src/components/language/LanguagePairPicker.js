import { AUTO_LANGUAGE } from '@tolka/common';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { selectCounterpartLang } from '../../store/preferences';
import { LanguagePickerSheet } from './LanguagePickerSheet';

/**
 * The picker for one `side` (`source` or `target`) of a language pair. It calls
 * `onChange({sourceLang, targetLang})`; choosing the other side's language swaps the two.
 */
export function LanguagePairPicker({
  side,
  sourceLang,
  targetLang,
  canDetect,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const store = useStore();
  const isSource = side === 'source';

  function selectSource(code) {
    const displacedLang =
      sourceLang === AUTO_LANGUAGE
        ? selectCounterpartLang(store.getState(), code)
        : sourceLang;
    onChange({
      sourceLang: code,
      targetLang: code === targetLang ? displacedLang : targetLang,
    });
  }

  function selectTarget(code) {
    onChange({
      sourceLang: code === sourceLang ? targetLang : sourceLang,
      targetLang: code,
    });
  }

  return (
    <LanguagePickerSheet
      title={t(isSource ? 'language.translateFrom' : 'language.translateTo')}
      selectedCode={isSource ? sourceLang : targetLang}
      canDetect={isSource && canDetect}
      onSelect={isSource ? selectSource : selectTarget}
      onClose={onClose}
    />
  );
}
