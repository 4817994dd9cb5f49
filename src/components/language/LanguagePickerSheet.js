import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  addRecentLanguage,
  selectFrequentLang,
  selectNativeLang,
  selectRecentLangs,
} from '../../store/preferences';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { LanguageList } from './LanguageList';

/** Calls `onSelect(code)` and then `onClose`. `canDetect` adds "Detect language". */
export function LanguagePickerSheet({
  title,
  selectedCode,
  canDetect,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [query, setQuery] = useState('');
  const recentLangs = useSelector(selectRecentLangs);
  const frequentLang = useSelector(selectFrequentLang);
  const nativeLang = useSelector(selectNativeLang);

  function selectLanguage(code) {
    Keyboard.dismiss();
    dispatch(addRecentLanguage(code));
    onSelect(code);
    onClose();
  }

  return (
    <Sheet
      isTall
      title={title}
      pinned={
        <SearchField
          placeholder={t('language.search')}
          value={query}
          onChangeText={setQuery}
        />
      }
      onClose={onClose}
    >
      <LanguageList
        query={query}
        selectedCode={selectedCode}
        featuredHeading={t('language.recent')}
        featuredCodes={[...new Set([...recentLangs, frequentLang, nativeLang])]}
        canDetect={canDetect}
        onSelect={selectLanguage}
      />
    </Sheet>
  );
}
