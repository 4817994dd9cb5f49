import PencilIcon from 'lucide-react-native/icons/pencil';
import XIcon from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText, getDirectionStyle } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import {
  editTranscript,
  replaceTranscript,
  selectTranscript,
} from '../../store/voice/transcript';
import { translateTranscript } from '../../store/voice/transcriptActions';
import { spacing, typography } from '../../theme';

/** What was said, which the user can correct and translate again. */
export function TranscriptCard({ text, languageCode }) {
  const { t } = useTranslation('voice');
  const dispatch = useDispatch();
  const inputRef = useRef(null);
  const { pendingText, requestId, failureReason } =
    useSelector(selectTranscript);
  const canTranslate =
    Boolean(pendingText?.trim()) && !requestId && !failureReason;

  function submitTranscript() {
    Keyboard.dismiss();
    dispatch(translateTranscript());
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="label" color="textSecondary" style={styles.title}>
          {t('transcript.heading')}
        </AppText>
        <IconButton
          icon={PencilIcon}
          variant="quiet"
          label={t('transcript.edit')}
          onPress={() => inputRef.current.focus()}
        />
        <IconButton
          icon={XIcon}
          variant="quiet"
          label={t('transcript.clear')}
          onPress={() => dispatch(replaceTranscript({}))}
        />
      </View>
      <AppTextInput
        ref={inputRef}
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        textAlignVertical="top"
        aria-label={t('transcript.label')}
        value={text}
        onChangeText={value => dispatch(editTranscript(value))}
        onSubmitEditing={() => canTranslate && submitTranscript()}
        style={[typography.input, getDirectionStyle(languageCode)]}
      />
      {canTranslate && (
        <Button
          isCompact
          label={t('translate')}
          onPress={submitTranscript}
          style={styles.submitButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
  title: { flex: 1 },
  submitButton: { alignSelf: 'flex-end', marginTop: spacing.sm },
});
