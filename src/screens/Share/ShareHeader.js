import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/illustrations/Logo';
import { QuotaChip } from '../../components/QuotaChip';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme';

export function ShareHeader({ title, hasQuotaChip = true, onClose }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const hasLogo = !hasQuotaChip || !isNarrow;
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
