import { countCodePoints, MAX_TEXT_LENGTH } from '@tolka/common';

const WEB_ADDRESS_PREFIX = /^(https?:\/\/|www\.)/i;

/** Joins `parts`, leaving out each that another one contains. */
function joinParts(parts) {
  let keptParts = [];
  for (const part of parts.map(text => text?.trim()).filter(Boolean)) {
    if (!keptParts.some(keptPart => keptPart.includes(part))) {
      keptParts = [
        ...keptParts.filter(keptPart => !part.includes(keptPart)),
        part,
      ];
    }
  }
  return keptParts.join('\n');
}

/**
 * Returns `{type, text}` for a share's subject and text, where `type` is `text`, `longText` or
 * `link`, or null if all `parts` are blank. ShareContent.swift applies the same rules on iOS.
 */
export function classifyText(parts) {
  const text = joinParts(parts);
  if (text === '') {
    return null;
  }
  if (text.split(/\s+/).every(word => WEB_ADDRESS_PREFIX.test(word))) {
    return { type: 'link', text };
  }
  const isTooLong = countCodePoints(text) > MAX_TEXT_LENGTH;
  return { type: isTooLong ? 'longText' : 'text', text };
}
