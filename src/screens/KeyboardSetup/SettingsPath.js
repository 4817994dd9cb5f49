import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { Fragment, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createStyles, radius, spacing } from '../../theme';
import { SettingsPageDrawing } from './SettingsPageDrawing';
import { SETTINGS_PATHS } from './settingsPages';

const FRAME_DURATION_MS = 1700;

/** Cycles through `frames`; under Reduce Motion it holds the last one. */
function useCurrentFrame(frames) {
  const isStill = useReducedMotion() || frames.length === 1;
  const [tickCount, setTickCount] = useState(0);
  useEffect(() => {
    if (!isStill) {
      const timer = setInterval(
        () => setTickCount(count => count + 1),
        FRAME_DURATION_MS,
      );
      return () => clearInterval(timer);
    }
  }, [isStill]);
  return isStill ? frames.at(-1) : frames[tickCount % frames.length];
}

/** An animated drawing of the pages that this phase of the setup passes through. */
export function SettingsPath({ platform, phase }) {
  const styles = useStyles();
  const { t } = useTranslation('onboarding', { keyPrefix: 'system' });
  const { crumbs, frames } = SETTINGS_PATHS[platform][phase];
  const frame = useCurrentFrame(frames);

  return (
    <View
      accessible
      role="img"
      aria-label={crumbs.map(crumb => t(crumb)).join(', ')}
      style={styles.panel}
    >
      <View style={styles.crumbs}>
        {crumbs.map((crumb, index) => (
          <Fragment key={crumb}>
            {index > 0 && (
              <Icon icon={ChevronRightIcon} color="primary" size={13} />
            )}
            <View style={styles.crumb}>
              <AppText
                variant="captionStrong"
                color="primary"
                numberOfLines={1}
                allowFontScaling={false}
              >
                {t(crumb)}
              </AppText>
            </View>
          </Fragment>
        ))}
      </View>
      <View style={styles.phone}>
        <SettingsPageDrawing
          key={frame.title}
          platform={platform}
          page={frame}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    alignItems: 'center',
    gap: 14,
    overflow: 'hidden',
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
  crumbs: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexWrap: 'wrap',
    columnGap: 2,
    rowGap: spacing.xs,
  },
  crumb: {
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  phone: {
    width: '92%',
    maxWidth: 276,
    height: 158,
    paddingHorizontal: 10,
    borderWidth: 5,
    borderBottomWidth: 0,
    borderTopLeftRadius: 32,
    borderTopRightRadius: 32,
    borderColor: colors.keycapSide,
    backgroundColor: colors.background,
  },
}));
