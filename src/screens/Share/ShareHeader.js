import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/illustrations/Logo';
import { QuotaChip } from '../../components/QuotaChip';
import { spacing } from '../../theme';

// Below this width, in font-scaled points, the title does not fit beside the logo and the chip.
const MIN_WIDTH_FOR_LOGO = 360;

export function ShareHeader({ title, hasQuotaChip = true, onClose }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasLogo = !hasQuotaChip || width / fontScale >= MIN_WIDTH_FOR_LOGO;
  return (
    <Header title={title} leading={hasLogo && <Logo style={styles.logo} />}>
      {hasQuotaChip && <QuotaChip />}
      <IconButton
        icon={XIcon}
        label={t('close')}
        onPress={onClose}
        style={styles.close}
      />
    </Header>
  );
}

const styles = StyleSheet.create({
  logo: { marginRight: spacing.sm },
  close: { marginRight: -spacing.md },
});
