import { useNavigation } from '@react-navigation/native';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectKeyboardStatus } from '../store/extensions';
import {
  dismissSetupCard,
  selectIsSetupCardDismissed,
} from '../store/onboarding/onboarding';
import { spacing } from '../theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { NoticeCard } from './NoticeCard';

// Android's `isSelected` turns false whenever the user switches keyboards, which is no reason to ask again.
function selectShouldOfferSetup(state) {
  const status = selectKeyboardStatus(state);
  return (
    status !== null &&
    !(status.isEnabled && status.hasFullAccess) &&
    !selectIsSetupCardDismissed(state)
  );
}

/** Invites someone who skipped the keyboard step back to it, until they finish or dismiss it. */
export function KeyboardSetupCard() {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  if (!useSelector(selectShouldOfferSetup)) {
    return null;
  }
  return (
    <NoticeCard
      icon={KeyboardIcon}
      title={t('phases.enable.title')}
      message={t('card.message')}
      trailing={
        <IconButton
          variant="quiet"
          icon={XIcon}
          label={t('card.dismiss')}
          onPress={() => dispatch(dismissSetupCard())}
          style={styles.dismiss}
        />
      }
    >
      <Button
        isCompact
        variant="tonal"
        label={t('card.action')}
        onPress={() => navigation.navigate('KeyboardSetup')}
      />
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  dismiss: { margin: -spacing.md },
});
