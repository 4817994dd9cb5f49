import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { LanguagePairPicker } from '../../components/language/LanguagePairPicker';
import { ControlPanel } from '../../components/speech/ControlPanel';
import { selectConversationLanguages } from '../../store/conversation/conversation';
import { changeConversationPair } from '../../store/conversation/sessionActions';
import { addTurn } from '../../store/conversation/turnActions';
import { createStyles, spacing } from '../../theme';
import { SpeakerControls } from './SpeakerControls';
import { TypedTurnSheet } from './TypedTurnSheet';

/** Both speakers' controls, and the sheets that they open. */
export function SpeakerPanel({ microphone }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { langA, langB } = useSelector(selectConversationLanguages);
  const [pickerSide, setPickerSide] = useState(null);
  const [typingLang, setTypingLang] = useState(null);
  const [unsentTextsByLang, setUnsentTextsByLang] = useState({});

  function stopTyping(unsentText) {
    setUnsentTextsByLang({ ...unsentTextsByLang, [typingLang]: unsentText });
    setTypingLang(null);
  }

  function submitText(text) {
    stopTyping('');
    dispatch(addTurn({ text, languageCode: typingLang }));
  }

  const renderSpeaker = (speaker, languageCode, side) => (
    <SpeakerControls
      speaker={speaker}
      languageCode={languageCode}
      microphone={microphone}
      onType={() => setTypingLang(languageCode)}
      onChangeLanguage={() => setPickerSide(side)}
    />
  );

  return (
    <ControlPanel style={styles.panel}>
      {renderSpeaker('A', langA, 'source')}
      <View style={styles.divider} />
      {renderSpeaker('B', langB, 'target')}
      {pickerSide && (
        <LanguagePairPicker
          side={pickerSide}
          sourceLang={langA}
          targetLang={langB}
          onChange={languagePair =>
            dispatch(changeConversationPair(languagePair))
          }
          onClose={() => setPickerSide(null)}
        />
      )}
      {typingLang && (
        <TypedTurnSheet
          languageCode={typingLang}
          initialText={unsentTextsByLang[typingLang] ?? ''}
          onSubmit={submitText}
          onClose={stopTyping}
        />
      )}
    </ControlPanel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { flexDirection: 'row', paddingTop: 20 },
  divider: {
    width: 1,
    marginVertical: spacing.lg,
    backgroundColor: colors.border,
  },
}));
