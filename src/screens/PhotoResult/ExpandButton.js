import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { size, spacing } from '../../theme';

/** Expands or collapses the list of blocks. `children` precede its chevron. */
export function ExpandButton({ isExpanded, onExpand, children }) {
  const { t } = useTranslation('camera');
  return (
    <Touchable
      aria-label={t(isExpanded ? 'collapseList' : 'expandList')}
      onPress={() => onExpand(!isExpanded)}
      style={styles.button}
    >
      {children}
      <Icon
        icon={isExpanded ? ChevronDownIcon : ChevronUpIcon}
        color="textSecondary"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    flexShrink: 4,
    gap: spacing.xs,
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
  },
});
