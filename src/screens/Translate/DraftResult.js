import { useNavigation } from '@react-navigation/native';
import { AUTO_LANGUAGE, countCodePoints } from '@tolka/common';
import BookPlusIcon from 'lucide-react-native/icons/book-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { MissingTermsCard } from '../../components/translation/MissingTermsCard';
import { TranslationActions } from '../../components/translation/TranslationActions';
import { TranslationCard } from '../../components/translation/TranslationCard';
import {
  selectDraftResult,
  selectDraftRowId,
  selectIsTranslating,
} from '../../store/draft/draft';
import {
  setDraftFavourite,
  updateDraftResult,
} from '../../store/draft/draftActions';
import { selectTargetLang } from '../../store/preferences';
import { selectTranslationById } from '../../store/records';

const MAX_SUGGESTED_TERM_LENGTH = 40;
const ACTIONS_HEIGHT = 52;

function AddToGlossaryRow({ result }) {
  const { t } = useTranslation('translate');
  const navigation = useNavigation();
  const sourceLang = result.detectedLang ?? result.sourceLang;
  const isShort = [result.sourceText, result.resultText].every(
    text => countCodePoints(text) <= MAX_SUGGESTED_TERM_LENGTH,
  );
  if (!isShort || sourceLang === AUTO_LANGUAGE) {
    return null;
  }
  const newEntry = {
    sourceLang,
    targetLang: result.targetLang,
    sourceTerm: result.sourceText,
    targetTerm: result.resultText,
  };
  return (
    <ListCard>
      <ListRow
        icon={BookPlusIcon}
        title={t('addToGlossary')}
        subtitle={t('addToGlossaryHint')}
        onPress={() => navigation.navigate('Glossary', { newEntry })}
      />
    </ListCard>
  );
}

export function DraftResult() {
  const dispatch = useDispatch();
  const targetLang = useSelector(selectTargetLang);
  const latestResult = useSelector(selectDraftResult);
  const isTranslating = useSelector(selectIsTranslating);
  const isFavourite = useSelector(
    state =>
      selectTranslationById(state, selectDraftRowId(state))?.favourite ?? false,
  );
  const result = latestResult?.targetLang === targetLang ? latestResult : null;

  return (
    <>
      <TranslationCard
        languageCode={targetLang}
        text={result?.resultText}
        romanization={result?.romanization}
        isUpdating={isTranslating}
      >
        {result ? (
          <TranslationActions
            result={result}
            isFavourite={isFavourite}
            onFavouriteChange={favourite =>
              dispatch(setDraftFavourite(favourite))
            }
            onReplace={changes => dispatch(updateDraftResult(changes))}
          />
        ) : (
          <View style={styles.actionsPlaceholder} />
        )}
      </TranslationCard>
      {result && (
        <MissingTermsCard
          missingTerms={result.missingTerms}
          targetLang={targetLang}
        />
      )}
      {result && isFavourite && <AddToGlossaryRow result={result} />}
    </>
  );
}

const styles = StyleSheet.create({
  actionsPlaceholder: { height: ACTIONS_HEIGHT },
});
