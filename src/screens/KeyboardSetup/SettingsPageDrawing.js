import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleDotIcon from 'lucide-react-native/icons/circle-dot';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FadeIn } from '../../components/FadeIn';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/illustrations/Logo';
import { ToggleTrack } from '../../components/Toggle';
import { createStyles, radius, spacing } from '../../theme';

const ROW_ICONS = { keyboard: KeyboardIcon, system: SparklesIcon };

function SystemText({ textKey, variant = 'label', ...props }) {
  const { t } = useTranslation('onboarding', { keyPrefix: 'system' });
  return (
    <AppText
      variant={variant}
      numberOfLines={1}
      allowFontScaling={false}
      {...props}
    >
      {t(textKey)}
    </AppText>
  );
}

function Row({ row: { label, icon, control, isOn, isTarget } }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isTarget && styles.target]}>
      {icon === 'logo' ? (
        <Logo size={26} />
      ) : (
        <View style={styles.tile}>
          <Icon icon={ROW_ICONS[icon]} color="switchThumb" size={15} />
        </View>
      )}
      <SystemText textKey={label} style={styles.flexible} />
      {control === 'chevron' && (
        <Icon icon={ChevronRightIcon} color="textSecondary" size={16} />
      )}
      {control === 'radio' && (
        <Icon
          icon={isOn ? CircleDotIcon : CircleIcon}
          color={isOn ? 'primary' : 'textSecondary'}
        />
      )}
      {control === 'switch' && (
        <View style={styles.smallSwitch}>
          <ToggleTrack isOn={isOn} />
        </View>
      )}
    </View>
  );
}

function WarningDialog({ page }) {
  const styles = useStyles();
  return (
    <FadeIn style={styles.dialog}>
      <SystemText textKey={page.title} />
      <SystemText
        textKey={page.warning}
        variant="caption"
        color="textSecondary"
        numberOfLines={3}
      />
      <View style={styles.dialogButtons}>
        <SystemText textKey="cancel" color="textSecondary" />
        <View style={[styles.okButton, styles.target]}>
          <SystemText textKey="ok" color="primary" />
        </View>
      </View>
    </FadeIn>
  );
}

/** One frame of settingsPages.js, drawn in the manner of `platform`. */
export function SettingsPageDrawing({ platform, page }) {
  const styles = useStyles();
  const isIos = platform === 'ios';
  if (page.warning) {
    return <WarningDialog page={page} />;
  }
  return (
    <FadeIn>
      <View style={styles.titleBar}>
        <Icon
          icon={isIos ? ChevronLeftIcon : ArrowLeftIcon}
          color={isIos ? 'primary' : 'text'}
          size={16}
        />
        <SystemText
          textKey={page.title}
          align={isIos ? 'center' : 'left'}
          style={styles.title}
        />
      </View>
      <View style={isIos && styles.group}>
        {page.rows.map(row => (
          <Row key={row.label} row={row} />
        ))}
      </View>
    </FadeIn>
  );
}

const useStyles = createStyles(({ colors }) => ({
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: 46,
    paddingLeft: spacing.xs,
  },
  title: { flex: 1, marginRight: 28 },
  group: { borderRadius: radius.input, backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: 46,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  target: { borderColor: colors.primary, backgroundColor: colors.surface },
  tile: {
    width: 24,
    height: 24,
    margin: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colors.switchTrack,
  },
  flexible: { flex: 1 },
  smallSwitch: { marginHorizontal: -6, transform: [{ scale: 0.76 }] },
  dialog: {
    gap: spacing.xs,
    marginTop: spacing.md,
    padding: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  dialogButtons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.lg,
  },
  okButton: {
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
}));
