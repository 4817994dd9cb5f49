import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { PhotoStatus } from '../../store/photo/PhotoJob';
import { createStyles, radius, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { HeaderCaption } from '../Header';

const STEP_COUNT = 2;

/** Says whether a photo with this PhotoStatus is being read or translated. */
export function PhotoProgress({ status }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('camera');
  const step = status === PhotoStatus.TRANSLATING ? 2 : 1;
  const title = t(step === 1 ? 'progress.reading' : 'progress.translating');
  useAnnouncement(title);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={title}
      style={styles.container}
    >
      <View style={styles.heading}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <AppText variant="heading" style={styles.title}>
          {title}
        </AppText>
        <HeaderCaption>
          {t('progress.step', { step, stepCount: STEP_COUNT })}
        </HeaderCaption>
      </View>
      <View style={styles.track}>
        <View style={[styles.segment, styles.activeSegment]} />
        <View
          style={[styles.segment, step === STEP_COUNT && styles.activeSegment]}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  track: { flexDirection: 'row', gap: 6 },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  activeSegment: { backgroundColor: colors.primary },
}));
