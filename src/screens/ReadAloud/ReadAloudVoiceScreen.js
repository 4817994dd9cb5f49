import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { BackHeader } from '../../components/Header';
import { LanguageBadge } from '../../components/language/LanguageBadge';
import { LanguagePickerSheet } from '../../components/language/LanguagePickerSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useLanguageName } from '../../hooks/useLanguageName';
import { selectFrequentLang } from '../../store/preferences';
import { VoiceList } from './VoiceList';

export function ReadAloudVoiceScreen() {
  const { t } = useTranslation('voice');
  const getLanguageName = useLanguageName();
  const [languageCode, setLanguageCode] = useState(
    useSelector(selectFrequentLang),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Screen isEdgeToEdge>
      <BackHeader title={t('settings.voice')} />
      <ScreenScrollView>
        <ListCard>
          <ListRow
            leading={<LanguageBadge code={languageCode} />}
            title={t('settings.language')}
            value={getLanguageName(languageCode)}
            onPress={() => setIsPickerOpen(true)}
          />
        </ListCard>
        <VoiceList key={languageCode} languageCode={languageCode} />
      </ScreenScrollView>
      {isPickerOpen && (
        <LanguagePickerSheet
          title={t('settings.language')}
          selectedCode={languageCode}
          onSelect={setLanguageCode}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
