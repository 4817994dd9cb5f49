import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { TextLink } from '../../components/TextLink';
import { createStyles, radius, spacing } from '../../theme';

export function ProgressHeader({ stepIndex, stepCount, onBack, onSkip }) {
  const styles = useStyles();
  const { t } = useTranslation('onboarding');
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={ChevronLeftIcon}
          label={t('common:back')}
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <View
        accessible
        role="progressbar"
        aria-label={t('progress', { step: stepIndex + 1, stepCount })}
        style={styles.bar}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              index <= stepIndex && styles.reachedSegment,
            ]}
          />
        ))}
      </View>
      {onSkip && (
        <TextLink
          color="textSecondary"
          label={t('skip')}
          onPress={onSkip}
          style={styles.skip}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingHorizontal: spacing.lg,
  },
  backButton: { marginLeft: -spacing.md },
  bar: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  reachedSegment: { backgroundColor: colors.primary },
  skip: { marginLeft: spacing.xl },
}));
