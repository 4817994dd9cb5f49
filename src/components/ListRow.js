import CheckIcon from 'lucide-react-native/icons/check';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { createStyles, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ToggleTrack } from './Toggle';
import { Touchable } from './Touchable';

/**
 * A row of a ListCard. With `onPress` it is a button that ends in a chevron, unless `trailing`
 * is given (null for nothing). `leading` replaces the icon tile.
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
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && (
    <Icon icon={ChevronRightIcon} color="textSecondary" size={18} />
  );
  return (
    <Container
      style={[styles.row, subtitle && styles.twoLineRow, style]}
      {...props}
    >
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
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
      </View>
      {value ? (
        <AppText
          variant="secondary"
          color={valueColor}
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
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
  value: { maxWidth: '40%' },
  twoLineRow: { paddingVertical: 9 },
}));
