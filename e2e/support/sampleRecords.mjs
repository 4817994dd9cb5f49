const HOUR_MS = 60 * 60 * 1000;

// hours ago, kind, source language, target language, source text, result text, favourite
const TRANSLATION_ROWS = [
  [
    0.1,
    'text',
    'en',
    'ja',
    'Can I walk to the station?',
    '駅まで歩けますか？',
    false,
  ],
  [
    0.2,
    'voice',
    'en',
    'es',
    'The bill, please.',
    'La cuenta, por favor.',
    true,
  ],
  [
    0.3,
    'text',
    'en',
    'vi',
    'Thank you very much.',
    'Cảm ơn bạn rất nhiều.',
    false,
  ],
  [0.4, 'keyboard', 'en', 'es', 'good morning', 'buenos días', false],
  [
    24,
    'share',
    'es',
    'en',
    'Su habitación está lista.',
    'Your room is ready.',
    false,
  ],
  [
    25,
    'text',
    'en',
    'ar',
    'Is the WiFi free?',
    'هل شبكة الواي فاي مجانية؟',
    false,
  ],
  [
    80,
    'text',
    'en',
    'de',
    'Where can I buy a ticket for the regional express?',
    'Wo kann ich eine Fahrkarte für den Regionalexpress kaufen?',
    true,
  ],
];

export function createSampleTranslations() {
  return TRANSLATION_ROWS.map(
    ([
      hoursAgo,
      kind,
      sourceLang,
      targetLang,
      sourceText,
      resultText,
      favourite,
    ]) => ({
      createdAt: Math.round(Date.now() - hoursAgo * HOUR_MS),
      kind,
      sourceLang,
      targetLang,
      sourceText,
      resultText,
      favourite,
    }),
  );
}

export const DECK_ENTRY = {
  sourceLang: 'en',
  targetLang: 'ja',
  sourceTerm: 'deck',
  targetTerm: 'スライド',
};

export const SAMPLE_GLOSSARY = [
  {
    sourceLang: 'en',
    targetLang: 'de',
    sourceTerm: 'data protection officer',
    targetTerm: 'Datenschutzbeauftragter',
  },
  {
    sourceLang: 'en',
    targetLang: 'es',
    sourceTerm: 'onboarding',
    targetTerm: 'incorporación',
    enabled: false,
  },
  {
    sourceLang: 'en',
    targetLang: 'es',
    sourceTerm: 'invoice',
    targetTerm: 'factura',
  },
  {
    sourceLang: 'en',
    targetLang: 'ja',
    sourceTerm: 'roadmap',
    targetTerm: 'ロードマップ',
  },
  { ...DECK_ENTRY, note: 'The presentation, not the boat' },
];

/** The `options` of a phone whose Translate screen goes from `sourceLang` to `targetLang`. */
export function withLanguages(sourceLang, targetLang) {
  return {
    storedSlices: {
      preferences: { sourceLang, targetLang, frequentLang: targetLang },
    },
  };
}
