import {
  countCodePoints,
  MAX_NOTE_LENGTH,
  MAX_TERM_LENGTH,
} from '@tolka/common';

// These rules serve the entry form and the file import. Each returns a key of `glossary:errors`,
// or undefined for a valid value.

/** Returns `term` as it is stored: composed, trimmed, with single spaces. */
export function cleanTerm(term) {
  return term.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function findTermError(term) {
  const length = countCodePoints(cleanTerm(term));
  if (length === 0) {
    return 'EMPTY_TERM';
  }
  return length > MAX_TERM_LENGTH ? 'TERM_TOO_LONG' : undefined;
}

export function findNoteError(note) {
  return countCodePoints(note.trim()) > MAX_NOTE_LENGTH
    ? 'NOTE_TOO_LONG'
    : undefined;
}

/** Returns `{sourceTerm, targetTerm, note}` as they are stored. */
export function cleanEntryTexts({ sourceTerm, targetTerm, note }) {
  return {
    sourceTerm: cleanTerm(sourceTerm),
    targetTerm: cleanTerm(targetTerm),
    note: note.trim() || null,
  };
}
