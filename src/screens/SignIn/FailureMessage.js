import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createStyles, radius, spacing } from '../../theme';

export function FailureMessage({ message }) {
  const styles = useStyles();
  return message ? (
    <View role="alert" style={styles.container}>
      <Icon icon={CircleAlertIcon} color="danger" />
      <AppText variant="secondary" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  ) : null;
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.dangerSurface,
  },
  message: { flex: 1 },
}));
