// Each state is a scenario and the steps that lead to it, in the format of keyboard/test-vectors.

const TRANSLATING = { prefs: { translateOn: true } };
const USAGE = {
  quota: { day: '2030-01-01', translationsUsed: 7, writeToolsUsed: 2 },
};
const COPIED = { clipboardText: '¿Cenamos juntos el viernes?', state: USAGE };
const PAUSE = { wait: 700 };
const PREVIEW_STEPS = [
  { type: 'good morning' },
  PAUSE,
  { respond: { resultText: 'buenos días' } },
];
const LONG_PREVIEW_STEPS = [
  {
    setText:
      'I am running late, but I will be at the station before the last train leaves.',
  },
  PAUSE,
  {
    respond: {
      resultText:
        'Voy con retraso, pero estaré en la estación antes de que salga el último tren.',
    },
  },
];
const REPLY_STEPS = [
  { press: 'replies' },
  {
    respond: {
      outputs: [
        '¡Claro! ¿A qué hora quedamos?',
        'El viernes no puedo. ¿Y el sábado?',
        'Déjame mirarlo y te aviso.',
      ],
      outputTranslations: [
        'Sure! What time shall we meet?',
        'I can’t on Friday. How about Saturday?',
        'Let me check and I’ll let you know.',
      ],
    },
  },
];
const WRITE_STEPS = [
  { setText: 'cant come today sorry' },
  { press: 'writeTools' },
];
const TONE_STEPS = [
  ...WRITE_STEPS,
  { press: 'formal' },
  { respond: { outputs: ['I am sorry, but I am unable to attend today.'] } },
];
const SMALL = { display: { width: 320 } };
const LANDSCAPE = { display: { width: 844, isLandscape: true } };

export const STATES = {
  suggestions: { steps: [{ type: 'see you tomor' }] },
  'key-preview': { ...TRANSLATING, steps: [...PREVIEW_STEPS, { down: 'g' }] },
  alternates: { steps: [{ down: 'e' }, PAUSE] },
  'caps-lock': { steps: [{ activate: 'shift', action: 'Caps lock' }] },
  symbols: { steps: [{ press: 'symbols' }] },
  'more-symbols': { steps: [{ press: 'symbols' }, { press: 'moreSymbols' }] },
  'layout-row': {
    prefs: { enabledLayouts: ['en', 'ja-flick', 'vi'] },
    steps: [{ down: 'globe' }, PAUSE, { up: 'globe' }],
  },
  emoji: { steps: [{ press: 'emoji' }] },
  'field-email': { field: { type: 'email', action: 'next' } },
  'field-url': { layout: 'ja-flick', field: { type: 'url', action: 'go' } },
  'field-number': { field: { type: 'number', action: 'done' } },
  'field-phone': { field: { type: 'phone' } },
  'field-password': { field: { type: 'password' } },
  'japanese-flick-guide': {
    layout: 'ja-flick',
    steps: [{ type: 'たの' }, { down: 'な' }, { move: 'な', x: 0, y: 40 }],
  },
  'japanese-candidates': {
    layout: 'ja-flick',
    steps: [{ type: 'かん' }, { press: 'expandCandidates' }],
  },
  'japanese-romaji': {
    layout: 'ja-romaji',
    state: { interfaceLang: 'ja' },
    steps: [{ type: 'kyouhaiitenkidesune ' }],
  },
  'vietnamese-vni': {
    layout: 'vi',
    prefs: { vietnameseMethod: 'vni' },
    steps: [{ type: 'tie6ng1 vie6t5' }],
  },
  'strip-empty': TRANSLATING,
  'strip-loading': { ...TRANSLATING, steps: PREVIEW_STEPS.slice(0, 2) },
  'strip-long': { ...TRANSLATING, steps: LONG_PREVIEW_STEPS },
  'preview-expanded': {
    ...TRANSLATING,
    steps: [
      ...LONG_PREVIEW_STEPS,
      { press: 'expandPreview' },
      { press: 'backTranslate' },
      {
        respond: {
          resultText:
            'I am late, but I will be at the station before the last train departs.',
        },
      },
    ],
  },
  'word-at-cursor': {
    steps: [{ setText: 'I went to the stroe today' }, { select: [17, 17] }],
  },
  'strip-back-translation': {
    ...TRANSLATING,
    steps: [
      ...PREVIEW_STEPS,
      { press: 'backTranslate' },
      { respond: { resultText: 'good morning' } },
    ],
  },
  'strip-undo': {
    ...TRANSLATING,
    steps: [...PREVIEW_STEPS, { press: 'replace' }],
  },
  'strip-offline': {
    ...TRANSLATING,
    layout: 'vi',
    steps: [{ setOnline: false }, { type: 'hejn gawjp bajn nhe' }],
  },
  'strip-timeout': {
    ...TRANSLATING,
    steps: [{ type: 'hello' }, PAUSE, { respond: { error: 'TIMEOUT' } }],
  },
  'strip-limit': {
    ...TRANSLATING,
    steps: [{ type: 'hello' }, PAUSE, { respond: { error: 'QUOTA_EXCEEDED' } }],
  },
  'strip-setup': { ...TRANSLATING, isSignedOut: true },
  'strip-no-full-access': { ...TRANSLATING, hasFullAccess: false },
  'hint-no-full-access': { hasFullAccess: false },
  'language-picker': { ...TRANSLATING, steps: [{ press: 'language' }] },
  replies: { ...COPIED, steps: REPLY_STEPS },
  'replies-loading': { ...COPIED, steps: REPLY_STEPS.slice(0, 1) },
  'replies-empty': { steps: REPLY_STEPS.slice(0, 1) },
  'write-tools': { steps: WRITE_STEPS },
  'write-tools-result': { state: USAGE, steps: TONE_STEPS },
  'write-tools-undo': { steps: [...TONE_STEPS, { press: 'result:0' }] },
  'copied-message': {
    ...COPIED,
    steps: [
      { press: 'translateCopied' },
      { respond: { resultText: 'Shall we have dinner together on Friday?' } },
    ],
  },
  'small-strip': {
    ...TRANSLATING,
    ...SMALL,
    state: { interfaceLang: 'es' },
    steps: PREVIEW_STEPS,
  },
  'small-turkish': { ...SMALL, layout: 'tr', state: { interfaceLang: 'vi' } },
  'small-replies': {
    ...COPIED,
    ...SMALL,
    state: { interfaceLang: 'es' },
    steps: REPLY_STEPS,
  },
  'landscape-strip': {
    ...TRANSLATING,
    ...LANDSCAPE,
    steps: LONG_PREVIEW_STEPS,
  },
  'landscape-flick': {
    ...LANDSCAPE,
    layout: 'ja-flick',
    steps: [{ down: 'わ' }, PAUSE],
  },
};
