import { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

// At this scale the title is as large as the largest body text, and leaves room for its accessory.
const MAX_TITLE_FONT_SCALE = 1.6;

export function SheetBackdrop({ style, ...props }) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      style={[style, styles.backdrop]}
      {...props}
    />
  );
}

export function InertBackdrop(props) {
  return <SheetBackdrop pressBehavior="none" {...props} />;
}

// The library's background and handle are adjustable controls with English labels and no actions.
export function SheetBackground({ style, pointerEvents }) {
  const styles = useStyles();
  return <View style={[style, styles.background, { pointerEvents }]} />;
}

export function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

export function SheetHeader({ title, accessory, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {accessory}
      <IconButton
        icon={XIcon}
        variant="quiet"
        label={t('close')}
        onPress={onClose}
        style={styles.close}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  handleIndicator: {
    width: 36,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
  },
  title: { flex: 1 },
  close: { marginRight: -spacing.sm },
}));
