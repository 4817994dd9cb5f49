import { AUTO_LANGUAGE } from '@tolka/common';
import ScanTextIcon from 'lucide-react-native/icons/scan-text';
import { View } from 'react-native';

import { createStyles, radius } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const CHINESE_ABBREVIATIONS = { 'zh-Hans': '简', 'zh-Hant': '繁' };

export function abbreviateLanguage(code) {
  return CHINESE_ABBREVIATIONS[code] ?? code.toUpperCase();
}

/** Returns, for example, "EN → JA". A source that was never detected is left out. */
export function formatLanguagePair(sourceLang, targetLang) {
  const source =
    sourceLang === AUTO_LANGUAGE ? '' : `${abbreviateLanguage(sourceLang)} `;
  return `${source}→ ${abbreviateLanguage(targetLang)}`;
}

export function LanguageBadge({ code, isSelected = false, size = 36 }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'primary';
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        isSelected && styles.selected,
        { width: size, height: size },
      ]}
    >
      {code === AUTO_LANGUAGE ? (
        <Icon icon={ScanTextIcon} color={color} size={size / 2} />
      ) : (
        <AppText variant="captionStrong" color={color} allowFontScaling={false}>
          {abbreviateLanguage(code)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  selected: { backgroundColor: colors.primary },
}));
