import fc from 'fast-check';

/** Generates text that mixes words, layout, placeholders and protected spans. */
export const textArbitrary = fc
  .array(
    fc.constantFrom(
      ...['Tokyo', 'OK', '7', '.', '!', '- ', '1. ', '<b>', '$&', '{', '}'],
      ...[' ', ' ', '\n', '\r\n', '\t', '🎉', '👩🏽‍💻', '{{0}}', '{{12}}'],
      ...['@Mia', 'https://example.com/A?b=C', 'Mia@Example.com'],
    ),
    { maxLength: 30 },
  )
  .map(pieces => pieces.join(''));
