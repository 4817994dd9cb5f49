import { FREE_TRANSLATIONS_PER_DAY } from '@tolka/common';
import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';
import { useSelector } from 'react-redux';

import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { usePaywall } from '../hooks/usePaywall';
import { selectIsPro, selectQuota } from '../store/session';
import {
  createStyles,
  MAX_HEADER_FONT_SCALE,
  radius,
  useTheme,
} from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const RING = { cx: 8, cy: 8, r: 6, strokeWidth: 3, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;
const HIT_SLOP = { top: 8, bottom: 8 };

function UsageRing({ fraction, color }) {
  const { colors } = useTheme();
  return (
    <Svg width={16} height={16}>
      <Circle {...RING} stroke={colors.primaryContainer} />
      {fraction > 0 && (
        <Circle
          {...RING}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
          transform="rotate(-90 8 8)"
        />
      )}
    </Svg>
  );
}

/** Today's translations against the free limit. Renders nothing for Pro. */
export function QuotaChip() {
  const styles = useStyles();
  const { t } = useTranslation();
  const openPaywall = usePaywall();
  const isNarrow = useIsNarrowLayout();
  const isPro = useSelector(selectIsPro);
  const limit = FREE_TRANSLATIONS_PER_DAY;
  const used = useSelector(state =>
    Math.min(selectQuota(state).translationsUsed, limit),
  );
  const isExhausted = used === limit;

  return isPro ? null : (
    <Touchable
      aria-label={t('quota.label', { used, limit })}
      hitSlop={HIT_SLOP}
      onPress={() => openPaywall(isExhausted ? 'translations' : undefined)}
      style={[styles.chip, isExhausted && styles.exhausted]}
    >
      <UsageRing
        fraction={used / limit}
        color={isExhausted ? 'warning' : 'primary'}
      />
      <AppText
        variant="captionStrong"
        color={isExhausted ? 'warning' : 'text'}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.count}
      >
        {isNarrow ? `${used}/${limit}` : t('quota.today', { used, limit })}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 30,
    paddingLeft: 9,
    paddingRight: 12,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  exhausted: {
    borderColor: colors.warningBorder,
    backgroundColor: colors.warningSurface,
  },
  count: { fontVariant: ['tabular-nums'] },
}));
