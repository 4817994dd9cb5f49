import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { SpeechFailureCard } from '../../components/speech/MicrophoneNotice';
import { MissingTermsCard } from '../../components/translation/MissingTermsCard';
import { TranslationActions } from '../../components/translation/TranslationActions';
import { TranslationCard } from '../../components/translation/TranslationCard';
import { useLanguageName } from '../../hooks/useLanguageName';
import { saveTranslation } from '../../store/records';
import { setFavourite } from '../../store/translation/setFavourite';
import {
  selectTranscript,
  selectTranscriptRow,
} from '../../store/voice/transcript';
import { translateTranscript } from '../../store/voice/transcriptActions';

/** The translation of the transcript, or why there is none. It stays in view while `isListening`. */
export function VoiceResult({ targetLang, isListening }) {
  const { t } = useTranslation('voice');
  const dispatch = useDispatch();
  const getLanguageName = useLanguageName();
  const row = useSelector(selectTranscriptRow);
  const { pendingText, requestId, failureReason } =
    useSelector(selectTranscript);

  if (failureReason && !isListening) {
    return (
      <SpeechFailureCard
        reason={failureReason}
        onRetry={() => dispatch(translateTranscript())}
      />
    );
  }
  if (requestId) {
    return <TranslationCard languageCode={targetLang} />;
  }
  if (!row) {
    return null;
  }
  const isOutdated = isListening || pendingText !== null;
  return (
    <>
      <TranslationCard
        languageCode={row.targetLang}
        heading={
          isOutdated
            ? t('lastTranslation', { name: getLanguageName(row.targetLang) })
            : undefined
        }
        text={row.resultText}
        romanization={row.romanization}
      >
        {!isListening && (
          <TranslationActions
            result={row}
            speakVariant="tonal"
            isFavourite={row.favourite}
            onFavouriteChange={favourite =>
              dispatch(setFavourite(row.id, favourite))
            }
            onReplace={changes =>
              dispatch(saveTranslation({ id: row.id, ...changes }))
            }
          />
        )}
      </TranslationCard>
      <MissingTermsCard
        missingTerms={row.missingTerms}
        targetLang={row.targetLang}
      />
    </>
  );
}
