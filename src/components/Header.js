import { useNavigation } from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_HEADER_FONT_SCALE, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A title between a `leading` element and the `children` on the right. */
export function Header({ title, isLarge = false, leading, children }) {
  return (
    <View style={styles.header}>
      {leading}
      <AppText
        role={title ? 'heading' : undefined}
        variant={isLarge ? 'display' : 'title'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** A short status, such as a count, at the right of a Header. */
export function HeaderCaption(props) {
  return (
    <AppText
      variant="secondary"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      {...props}
    />
  );
}

/** The header of a pushed screen. */
export function BackHeader({ title, onBack, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backButton = (
    <IconButton
      icon={ChevronLeftIcon}
      label={t('back')}
      onPress={onBack ?? (() => navigation.goBack())}
      style={styles.backButton}
    />
  );
  return (
    <Header title={title} leading={backButton}>
      {children}
    </Header>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1, marginRight: spacing.sm },
  backButton: { marginLeft: -spacing.md },
});
