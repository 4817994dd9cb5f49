import { countCodePoints, MAX_TEXT_LENGTH } from '@tolka/common';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getDirectionStyle } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useLanguageName } from '../../hooks/useLanguageName';

// Focusing a field that is still below the screen would scroll the sheet out of place.
const FOCUS_DELAY_MS = 400;

/** `onClose` receives the unsent text, for the next `initialText`. */
export function TypedTurnSheet({
  languageCode,
  initialText,
  onSubmit,
  onClose,
}) {
  const { t } = useTranslation('voice');
  const name = useLanguageName()(languageCode);
  const [text, setText] = useState(initialText);
  const isTooLong = countCodePoints(text) > MAX_TEXT_LENGTH;
  const inputRef = useRef(null);

  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Sheet
      title={t('conversation.type', { name })}
      onClose={() => onClose(text)}
    >
      <TextField
        ref={inputRef}
        multiline
        textAlignVertical="top"
        label={t('conversation.message')}
        error={
          isTooLong &&
          t('common:failure.TEXT_TOO_LONG.message', { limit: MAX_TEXT_LENGTH })
        }
        defaultValue={initialText}
        onChangeText={setText}
        inputStyle={[styles.input, getDirectionStyle(languageCode)]}
      />
      <Button
        label={t('translate')}
        disabled={!text.trim() || isTooLong}
        onPress={() => onSubmit(text.trim())}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 72, maxHeight: 140 },
});
