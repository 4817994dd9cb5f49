import CameraIcon from 'lucide-react-native/icons/camera';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import MicIcon from 'lucide-react-native/icons/mic';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useServices } from '../hooks/useServices';
import { createStyles, size } from '../theme';

const ICONS = {
  Translate: LanguagesIcon,
  Camera: CameraIcon,
  Voice: MicIcon,
  Conversation: MessagesSquareIcon,
  Settings: SettingsIcon,
};

// VoiceOver has no tab role: it infers tabs from the `tabbar` trait of their container.
const BAR_ROLES = { android: 'tablist', ios: 'tabbar' };

// On a narrower screen the labels fit only at their default size.
const MIN_WIDTH_FOR_FONT_SCALING = 360;

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { platform } = useServices().device;
  const { width } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  if (isKeyboardVisible) {
    return null;
  }

  return (
    <View
      collapsable={false}
      accessibilityRole={BAR_ROLES[platform]}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const label = t(`tabs.${name}`);
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              collapsable={false}
              style={[styles.capsule, isSelected && styles.selectedCapsule]}
            >
              <Icon icon={ICONS[name]} color={color} />
            </View>
            <AppText
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              allowFontScaling={width >= MIN_WIDTH_FOR_FONT_SCALING}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  // A tab is as wide as its label needs, so that "Conversation" fits a 320-wide screen.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    height: size.tabBar,
  },
  capsule: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  selectedCapsule: { backgroundColor: colors.primaryContainer },
  label: { fontSize: 11 },
}));
