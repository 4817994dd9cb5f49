import { countCodePoints, MAX_TEXT_LENGTH } from '@tolka/common';
import ClipboardPasteIcon from 'lucide-react-native/icons/clipboard-paste';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import XIcon from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import {
  editDraft,
  markPaywallShown,
  selectDraftFailure,
  selectDraftResult,
  selectDraftText,
} from '../../store/draft/draft';
import { pasteAndTranslate } from '../../store/draft/draftActions';
import { translateDraft } from '../../store/draft/translateDraft';
import { selectIsOnline } from '../../store/network';
import { MAX_HEADER_FONT_SCALE, spacing } from '../../theme';
import { DraftInput } from './DraftInput';

const InputActions = memo(function InputActions({ hasText, isTooLong }) {
  const { t } = useTranslation('translate');
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const hasOutcome = useSelector(state =>
    Boolean(selectDraftResult(state) ?? selectDraftFailure(state)),
  );

  // Unlike typing, a tap at the daily limit opens the paywall every time.
  function requestTranslation(thunk) {
    Keyboard.dismiss();
    dispatch(markPaywallShown(null));
    dispatch(thunk());
  }

  if (!isOnline) {
    return (
      <Button
        isCompact
        disabled
        icon={WifiOffIcon}
        label={t('common:noConnection')}
        style={styles.button}
      />
    );
  }
  const pasteProps = {
    icon: ClipboardPasteIcon,
    label: t('paste'),
    onPress: () => requestTranslation(pasteAndTranslate),
  };
  if (!hasText) {
    return <Button isCompact style={styles.button} {...pasteProps} />;
  }
  return (
    <>
      <Button
        isCompact
        variant={hasOutcome ? 'muted' : 'primary'}
        disabled={isTooLong}
        label={t('translate')}
        onPress={() => requestTranslation(translateDraft)}
        style={styles.button}
      />
      <IconButton variant="muted" {...pasteProps} />
    </>
  );
});

/** The only component that subscribes to the draft's text, so typing re-renders nothing else. */
export function InputCard() {
  const { t } = useTranslation('translate');
  const dispatch = useDispatch();
  const text = useSelector(selectDraftText);
  const length = countCodePoints(text);
  const isTooLong = length > MAX_TEXT_LENGTH;

  return (
    <Card style={styles.card}>
      <View style={styles.inputRow}>
        <DraftInput
          text={text}
          onChangeText={value => dispatch(editDraft(value))}
        />
        <View style={styles.clearSlot}>
          {text !== '' && (
            <IconButton
              variant="quiet"
              icon={XIcon}
              label={t('clear')}
              onPress={() => dispatch(editDraft(''))}
            />
          )}
        </View>
      </View>
      <View style={styles.footer}>
        <InputActions hasText={text.trim() !== ''} isTooLong={isTooLong} />
        <AppText
          variant={isTooLong ? 'captionStrong' : 'caption'}
          color={isTooLong ? 'danger' : 'textSecondary'}
          align="right"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.counter}
        >
          {t('counter', { length, limit: MAX_TEXT_LENGTH })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  inputRow: { flexDirection: 'row' },
  clearSlot: { width: 44, marginTop: -spacing.sm, marginRight: -spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  button: { flexShrink: 1 },
  counter: { flexGrow: 1, flexShrink: 0, fontVariant: ['tabular-nums'] },
});
