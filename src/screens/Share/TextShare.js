import { AUTO_LANGUAGE } from '@tolka/common';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { LanguageBar } from '../../components/language/LanguageBar';
import { ScreenScrollView } from '../../components/Screen';
import { TranslationActions } from '../../components/translation/TranslationActions';
import { useLanguageName } from '../../hooks/useLanguageName';
import { useOpenText } from '../../hooks/useOpenText';
import { useOpenTranslation } from '../../hooks/useOpenTranslation';
import { saveTranslation } from '../../store/records';
import {
  replaceSelection,
  selectInitialLanguages,
} from '../../store/share/shareActions';
import { setFavourite } from '../../store/translation/setFavourite';
import { ShareFooter } from './ShareFooter';
import { ShareHeader } from './ShareHeader';
import { ShareOutcome } from './ShareOutcome';
import { SourceCard } from './SourceCard';
import { useAutomaticRecovery } from './useAutomaticRecovery';
import { useTextTranslation } from './useTextTranslation';

export function TextShare({ share, onClose }) {
  const { t } = useTranslation('share');
  const dispatch = useDispatch();
  const getLanguageName = useLanguageName();
  const openText = useOpenText();
  const openTranslation = useOpenTranslation();
  const initialLanguages = useSelector(selectInitialLanguages, shallowEqual);
  const translation = useAutomaticRecovery(
    useTextTranslation({ text: share.text, ...initialLanguages }),
  );
  const { text, textLang, row, failureReason } = translation;
  const open = () => (row ? openTranslation(row) : openText(translation));
  const replace = () => dispatch(replaceSelection(share, row.resultText));

  return (
    <>
      <ShareHeader title={t('titles.text')} onClose={onClose} />
      <ScreenScrollView>
        <LanguageBar
          canDetect
          sourceLang={translation.sourceLang}
          targetLang={translation.targetLang}
          detectedLang={row?.detectedLang}
          onChange={translation.setLanguages}
          onSwap={translation.swap}
        />
        <SourceCard
          heading={
            textLang === AUTO_LANGUAGE
              ? t('original')
              : getLanguageName(textLang)
          }
          text={text}
          languageCode={textLang}
        />
        <ShareOutcome translation={translation} resultText={row?.resultText}>
          {row && (
            <TranslationActions
              result={row}
              isFavourite={row.favourite}
              hasCopyButton={share.canReplace}
              speakVariant="tonal"
              onFavouriteChange={favourite =>
                dispatch(setFavourite(row.id, favourite))
              }
              onReplace={changes =>
                dispatch(saveTranslation({ ...row, ...changes }))
              }
            />
          )}
        </ShareOutcome>
      </ScreenScrollView>
      <ShareFooter
        resultText={row?.resultText}
        // Opening during the request would send and count a second one.
        onOpen={row || failureReason ? open : undefined}
        onReplace={share.canReplace ? replace : undefined}
      />
    </>
  );
}
