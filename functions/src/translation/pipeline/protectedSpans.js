// URLs, addresses, handles and emoji must come back byte for byte, so an engine sees only a
// numbered placeholder, such as {{0}}, in the position of each.
import createEmojiPattern from 'emoji-regex';
import { LinkifyIt } from 'linkify-it';

export const PLACEHOLDER = /\{\{(\d+)\}\}/g;
export const EMOJI = new RegExp(`(?:${createEmojiPattern().source})+`, 'g');

const HANDLE = /(?<![\w@#&])(?:@\w(?:[\w.-]*\w)?|#[A-Za-z]\w*(?![\p{L}\w]))/gu;
// linkify-it ends a URL at a space, which Japanese and Chinese do not put after one.
const UNSPACED_SUFFIX =
  /(?<=[\w/])[\p{sc=Hira}\p{sc=Kana}\p{sc=Han}\p{sc=Hang}、。，！？）」].*/su;
const UNSPACED_CHARACTER = /[\p{sc=Hira}\p{sc=Kana}\p{sc=Han}\p{sc=Hang}]/gu;
// Without a scheme, "ok.so" is more often a missing space than a domain.
const UNAMBIGUOUS_LINK = /^www\.|[/@:]|\.[a-z]{3,}$/i;

const linkify = new LinkifyIt({ fuzzyLink: true });

function findPatternRanges(text, pattern) {
  return [...text.matchAll(pattern)].map(match => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function findLinkRanges(text) {
  // A link that touches CJK text is found only once that text is blanked, which keeps the indexes.
  const spacedText = text.replace(UNSPACED_CHARACTER, character =>
    ' '.repeat(character.length),
  );
  const linksWithScheme = (linkify.match(text) ?? []).filter(({ schema }) =>
    schema.startsWith('http'),
  );
  return [...linksWithScheme, ...(linkify.match(spacedText) ?? [])]
    .filter(({ raw }) => UNAMBIGUOUS_LINK.test(raw))
    .map(({ index, raw }) => ({
      start: index,
      end: index + trimUnspacedSuffix(raw).length,
    }));
}

/** Keeps CJK path segments and query values, and drops CJK text that runs on after the URL. */
function trimUnspacedSuffix(url) {
  const suffix = UNSPACED_SUFFIX.exec(url);
  const isPathSegment = suffix && url[suffix.index - 1] === '/';
  return suffix && !isPathSegment
    ? url.slice(0, suffix.index)
    : url.replace(/[、。，！？）」].*/su, '');
}

/** Returns `{text, spans}`, in which placeholder N of `text` stands for `spans[N]`. */
export function maskProtectedSpans(
  sourceText,
  { shouldMaskEmoji = true } = {},
) {
  const patterns = [PLACEHOLDER, HANDLE, ...(shouldMaskEmoji ? [EMOJI] : [])];
  const ranges = [
    ...findLinkRanges(sourceText),
    ...patterns.flatMap(pattern => findPatternRanges(sourceText, pattern)),
  ].sort(
    (first, second) => first.start - second.start || second.end - first.end,
  );
  const spans = [];
  let text = '';
  let offset = 0;
  for (const { start, end } of ranges) {
    if (start >= offset) {
      text += `${sourceText.slice(offset, start)}{{${spans.length}}}`;
      spans.push(sourceText.slice(start, end));
      offset = end;
    }
  }
  return { text: text + sourceText.slice(offset), spans };
}

export function restoreProtectedSpans(text, spans) {
  return text.replace(PLACEHOLDER, (_placeholder, index) => spans[index]);
}

export function removePlaceholders(text) {
  return text.replace(PLACEHOLDER, ' ');
}

export function removeProtectedSpans(text) {
  return removePlaceholders(maskProtectedSpans(text).text);
}

export function listPlaceholders(text) {
  return text.match(PLACEHOLDER) ?? [];
}

export function hasSamePlaceholders(firstText, secondText) {
  return (
    listPlaceholders(firstText).sort().join() ===
    listPlaceholders(secondText).sort().join()
  );
}
