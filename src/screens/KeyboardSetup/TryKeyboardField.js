import GlobeIcon from 'lucide-react-native/icons/globe';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import LockIcon from 'lucide-react-native/icons/lock';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { TextLink } from '../../components/TextLink';
import {
  openKeyboardSettings,
  showKeyboardPicker,
} from '../../store/extensions';

const TIP_ICONS = {
  switch: GlobeIcon,
  settings: SettingsIcon,
  translate: LanguagesIcon,
  secureFields: LockIcon,
};

function HelpSheet({ platform, onClose }) {
  const { t } = useTranslation('onboarding');
  const dispatch = useDispatch();

  function closeAndDispatch(thunk) {
    onClose();
    dispatch(thunk());
  }

  return (
    <Sheet title={t('help.title')} onClose={onClose}>
      <ListCard>
        {Object.entries(TIP_ICONS).map(([tip, icon]) => (
          <ListRow
            key={tip}
            icon={icon}
            title={t(`help.${tip}.title`)}
            subtitle={t(`help.${tip}.body`, { context: platform })}
          />
        ))}
      </ListCard>

      <Button
        variant="tonal"
        label={t('common:openSettings')}
        onPress={() => closeAndDispatch(openKeyboardSettings)}
      />
      {platform === 'android' && (
        <Button
          label={t('chooseKeyboard')}
          onPress={() => closeAndDispatch(showKeyboardPicker)}
        />
      )}
    </Sheet>
  );
}

export function TryKeyboardField({ platform }) {
  const { t } = useTranslation('onboarding');
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <View>
      <SectionHeading title={t('tryIt.heading')}>
        <TextLink label={t('help.title')} onPress={() => setIsHelpOpen(true)} />
      </SectionHeading>
      <TextField
        aria-label={t('tryIt.heading')}
        placeholder={t('tryIt.placeholder')}
        icon={KeyboardIcon}
      />
      {isHelpOpen && (
        <HelpSheet platform={platform} onClose={() => setIsHelpOpen(false)} />
      )}
    </View>
  );
}
