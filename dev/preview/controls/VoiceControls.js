import { LANGUAGES } from '@tolka/common';

import { SAMPLE_SENTENCES } from '../services/voiceServices';
import { Action, Section, Select, TextInput } from './inputs';

const SILENCE = '(silence)';
const ALL_LOCALES = LANGUAGES.map(language => language.locale);

export function VoiceControls({ phone: { services } }) {
  const { speechRecognizer } = services;

  function selectSentence(englishText) {
    speechRecognizer.script =
      SAMPLE_SENTENCES.find(sentence => sentence.en === englishText) ?? null;
  }

  function typeSentence(text) {
    speechRecognizer.script = { en: text };
  }

  function selectRecognizer(name) {
    speechRecognizer.unsupportedLocales = name === 'server' ? ALL_LOCALES : [];
  }

  return (
    <Section title="Microphone">
      <Select
        label="Says"
        options={[...SAMPLE_SENTENCES.map(sentence => sentence.en), SILENCE]}
        onChange={selectSentence}
      />
      <TextInput label="Or says" onChange={typeSentence} />
      <Select
        label="Recognized by"
        options={['phone', 'server']}
        onChange={selectRecognizer}
      />
      <Action
        label="Interrupt with a call"
        onClick={() => speechRecognizer.endSegment('INTERRUPTED')}
      />
    </Section>
  );
}
