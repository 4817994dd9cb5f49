import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { BackHeader } from '../../components/Header';
import { LanguageBadge } from '../../components/language/LanguageBadge';
import { LanguagePickerSheet } from '../../components/language/LanguagePickerSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useLanguageName } from '../../hooks/useLanguageName';
import {
  selectFrequentLang,
  selectNativeLang,
  setFrequentLang,
  setNativeLang,
} from '../../store/preferences';
import { spacing } from '../../theme';

function LanguageSetting({ title, explanation, code, onChange }) {
  const getLanguageName = useLanguageName();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View>
      <ListCard heading={title}>
        <ListRow
          aria-label={`${title}: ${getLanguageName(code)}`}
          leading={<LanguageBadge code={code} />}
          title={getLanguageName(code)}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      <AppText
        variant="secondary"
        color="textSecondary"
        style={styles.explanation}
      >
        {explanation}
      </AppText>
      {isPickerOpen && (
        <LanguagePickerSheet
          title={title}
          selectedCode={code}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

export function DefaultLanguagesScreen() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  return (
    <Screen isEdgeToEdge>
      <BackHeader title={t('languages.title')} />
      <ScreenScrollView>
        <LanguageSetting
          title={t('languages.native')}
          explanation={t('languages.nativeHint')}
          code={useSelector(selectNativeLang)}
          onChange={code => dispatch(setNativeLang(code))}
        />
        <LanguageSetting
          title={t('languages.frequent')}
          explanation={t('languages.frequentHint')}
          code={useSelector(selectFrequentLang)}
          onChange={code => dispatch(setFrequentLang(code))}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
