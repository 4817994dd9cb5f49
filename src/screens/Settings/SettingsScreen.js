import InfoIcon from 'lucide-react-native/icons/info';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import ScaleIcon from 'lucide-react-native/icons/scale';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Header } from '../../components/Header';
import { formatLanguagePair } from '../../components/language/LanguageBadge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { selectFrequentLang, selectNativeLang } from '../../store/preferences';
import { AccountCard } from './AccountCard';
import { AppearanceRow } from './AppearanceRow';
import { HistorySwitchRow } from './HistorySwitchRow';
import { KeyboardLayoutsRow, KeyboardSetupRow } from './KeyboardRows';
import { ReadAloudCard } from './ReadAloudCard';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { configuration } = useServices();
  const defaultPair = formatLanguagePair(
    useSelector(selectNativeLang),
    useSelector(selectFrequentLang),
  );

  return (
    <Screen isTab>
      <Header isLarge title={t('common:tabs.Settings')} />
      <ScreenScrollView>
        <AccountCard />
        <ListCard heading={t('sections.languages')}>
          <ListRow
            icon={LanguagesIcon}
            title={t('languages.title')}
            value={defaultPair}
            onPress={() => navigation.navigate('DefaultLanguages')}
          />
          <KeyboardLayoutsRow />
          <KeyboardSetupRow />
        </ListCard>
        <ReadAloudCard />
        <ListCard heading={t('sections.privacy')}>
          <HistorySwitchRow />
          <ListRow
            icon={ShieldCheckIcon}
            title={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListCard>
        <ListCard heading={t('sections.app')}>
          <AppearanceRow />
          <ListRow
            icon={ScaleIcon}
            title={t('licences.title')}
            onPress={() => navigation.navigate('Licences')}
          />
          <ListRow
            icon={InfoIcon}
            title={t('version')}
            value={configuration.version}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
