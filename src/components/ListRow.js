import CheckIcon from 'lucide-react-native/icons/check';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { createStyles, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ToggleTrack } from './Toggle';
import { Touchable } from './Touchable';

/**
 * A row of a ListCard. With `onPress` it is a button that ends in a chevron, unless `trailing`
 * is given (null for nothing). `leading` replaces the icon tile, which large text omits.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  value,
  valueColor = 'textSecondary',
  trailing,
  style,
  ...props
}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && (
    <Icon icon={ChevronRightIcon} color="textSecondary" size={18} />
  );
  const valueText = value ? (
    <AppText
      variant="secondary"
      color={valueColor}
      style={!isNarrow && styles.value}
    >
      {value}
    </AppText>
  ) : null;
  return (
    <Container
      style={[styles.row, subtitle && styles.twoLineRow, style]}
      {...props}
    >
      {icon ? !isLargeText && <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <AppText
          variant="bodyMedium"
          color={tone === 'danger' ? 'danger' : 'text'}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary" align="left">
            {subtitle}
          </AppText>
        ) : null}
        {isNarrow && valueText}
      </View>
      {!isNarrow && valueText}
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

/** A row that is itself a switch. */
export function ToggleRow({ isOn, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      accessibilityHint={props.subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<ToggleTrack isOn={isOn} />}
      {...props}
    />
  );
}

/** One of a set of choices, ticked and tinted when selected. */
export function ChoiceRow({ isSelected, ...props }) {
  const styles = useStyles();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Icon icon={CheckIcon} color="primary" /> : null}
      style={isSelected && styles.selected}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  selected: { backgroundColor: colors.primarySurface },
  texts: { flex: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
  twoLineRow: { paddingVertical: 9 },
}));
