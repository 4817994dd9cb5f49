import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { BackHeader } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useKeyboardRefresh } from '../../hooks/useKeyboardRefresh';
import { selectKeyboardPrefs } from '../../store/extensions';
import { KeyboardSetupRow } from '../Settings/KeyboardRows';
import { EnabledLayouts } from './EnabledLayouts';
import { findLayouts, isVietnamese } from './layouts';
import { PrefChoiceCard, PrefSwitchCard } from './PrefCards';

export function KeyboardSettingsScreen() {
  const { t } = useTranslation('keyboard');
  const { enabledLayouts } = useSelector(selectKeyboardPrefs);
  useKeyboardRefresh();

  return (
    <Screen isEdgeToEdge>
      <BackHeader title={t('title')} />
      <ScreenScrollView>
        <ListCard>
          <KeyboardSetupRow />
        </ListCard>
        <EnabledLayouts />
        {findLayouts(enabledLayouts).some(isVietnamese) && (
          <>
            <PrefChoiceCard
              field="vietnameseMethod"
              values={['telex', 'vni']}
            />
            <PrefChoiceCard
              field="tonePlacement"
              values={['modern', 'traditional']}
            />
          </>
        )}
        <PrefSwitchCard />
      </ScreenScrollView>
    </Screen>
  );
}
