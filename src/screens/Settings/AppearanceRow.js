import MoonIcon from 'lucide-react-native/icons/moon';
import SunIcon from 'lucide-react-native/icons/sun';
import SunMoonIcon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ListCard } from '../../components/ListCard';
import { ChoiceRow, ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { selectAppearance, setAppearance } from '../../store/preferences';

const ICONS = { system: SunMoonIcon, light: SunIcon, dark: MoonIcon };

export function AppearanceRow() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={ICONS[appearance]}
        title={t('appearance.title')}
        value={t(`appearance.${appearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('appearance.title')}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListCard>
            {Object.entries(ICONS).map(([value, icon]) => (
              <ChoiceRow
                key={value}
                icon={icon}
                title={t(`appearance.${value}`)}
                isSelected={value === appearance}
                onPress={() => dispatch(setAppearance(value))}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
