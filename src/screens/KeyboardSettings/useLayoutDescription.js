import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useLanguageName } from '../../hooks/useLanguageName';
import { selectKeyboardPrefs } from '../../store/extensions';
import { isVietnamese } from './layouts';

const ARRANGEMENT_KEY_COUNT = 6;

/** Names an alphabetic arrangement after its first keys, as in QWERTY and ЙЦУКЕН. */
function getArrangementName({ rows }) {
  return rows[0].split(' ', ARRANGEMENT_KEY_COUNT).join('').toUpperCase();
}

/** Returns, for example, "French · AZERTY". A language that `layout.name` names is left out. */
export function useLayoutDescription(layout) {
  const { t } = useTranslation('keyboard');
  const { vietnameseMethod } = useSelector(selectKeyboardPrefs);
  const languageName = useLanguageName()(layout.languageCode);
  const arrangement = isVietnamese(layout)
    ? t(`vietnameseMethod.${vietnameseMethod}.title`)
    : t(`arrangements.${layout.id}`, {
        defaultValue: getArrangementName(layout),
      });
  return layout.name.split(' ').includes(languageName)
    ? arrangement
    : `${languageName} · ${arrangement}`;
}
