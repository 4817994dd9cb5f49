import { FREE_WRITE_TOOLS_PER_DAY, TONES, WRITE_MODES } from '@tolka/common';
import CheckIcon from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { selectIsPro, selectQuota } from '../../store/session';
import { MAX_HEADER_FONT_SCALE, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { MODE_ICONS } from './modeIcons';
import { WritingOutcome } from './WritingOutcome';

function UsageCount() {
  const { t } = useTranslation();
  const isPro = useSelector(selectIsPro);
  const limit = FREE_WRITE_TOOLS_PER_DAY;
  const used = Math.min(useSelector(selectQuota).writeToolsUsed, limit);
  return isPro ? null : (
    <AppText
      variant="captionStrong"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
    >
      {t('quota.today', { used, limit })}
    </AppText>
  );
}

export function WriteToolsSheet({ writing, onReplace, onUpgrade, onClose }) {
  const { t } = useTranslation('write');
  const { tool, input, selectTool } = writing;
  const isNarrow = useIsNarrowLayout();
  return (
    <Sheet title={t('title')} accessory={<UsageCount />} onClose={onClose}>
      <SegmentedControl
        options={WRITE_MODES.map(mode => ({
          value: mode,
          label: t(`modes.${mode}`),
          icon: isNarrow ? undefined : MODE_ICONS[mode],
        }))}
        value={tool.mode}
        onChange={mode => mode !== tool.mode && selectTool({ mode })}
      />
      <View style={styles.body}>
        {tool.mode === 'tone' && (
          <View
            role="radiogroup"
            aria-label={t('modes.tone')}
            style={styles.tones}
          >
            {TONES.map(tone => (
              <Chip
                key={tone}
                label={t(`tones.${tone}`)}
                icon={tone === tool.tone ? CheckIcon : undefined}
                isSelected={tone === tool.tone}
                onPress={() => selectTool({ mode: 'tone', tone })}
              />
            ))}
          </View>
        )}
        <View style={styles.original}>
          <AppText variant="overline" color="textSecondary">
            {t(tool.mode === 'reply' ? 'replyingTo' : 'original')}
          </AppText>
          <AppText
            color="textSecondary"
            numberOfLines={4}
            languageCode={input.languageCode}
          >
            {input.text}
          </AppText>
        </View>
        <WritingOutcome
          writing={writing}
          onReplace={onReplace}
          onUpgrade={onUpgrade}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Fits the tone chips and a two-line rewrite, so the tabs do not move between modes and states.
  body: { minHeight: 340, gap: spacing.md },
  tones: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  original: {
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
