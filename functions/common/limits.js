// Text lengths are Unicode code points, as counted by countCodePoints.
export const MAX_TEXT_LENGTH = 5000;
export const MAX_PREVIEW_LENGTH = 1000;
export const MAX_SEGMENT_COUNT = 300;
export const MAX_SEGMENTS_LENGTH = 10000;
export const MAX_TERM_LENGTH = 100;
export const MAX_NOTE_LENGTH = 500;

export const MAX_IMAGE_SIDE_PIXELS = 2000;
export const MAX_RECORDING_MS = 60_000;

export const FREE_TRANSLATIONS_PER_DAY = 20;
export const FREE_WRITE_TOOLS_PER_DAY = 5;
export const FREE_PREVIEWS_PER_DAY = 500;
export const FREE_GLOSSARY_ENTRY_COUNT = 50;

export const SERVICE_TIMEOUT_MS = 15_000;
export const CACHE_LIFETIME_MS = 24 * 60 * 60 * 1000;

// One draftId counts once for one language pair, within both of these bounds.
export const DRAFT_LIFETIME_MS = 2 * 60 * 1000;
export const MAX_DRAFT_REQUEST_COUNT = 20;

export const TRANSLATION_KINDS = [
  'text',
  'photo',
  'voice',
  'share',
  'keyboard',
];
export const WRITE_MODES = ['polish', 'tone', 'reply'];
export const TONES = [
  'formal',
  'friendly',
  'concise',
  'confident',
  'apologetic',
];
