const MIN_CONTRAST_RATIO = 4.5;
// White lettering on a coloured sign stays white down to the ratio for large, bold text.
const MIN_BOLD_CONTRAST_RATIO = 3;
const BLACK = '#000000';
const WHITE = '#ffffff';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns `textColor` if it meets WCAG AA on `backgroundColor`, and otherwise black or white. */
export function getLegibleColor({ textColor, backgroundColor }) {
  if (getContrastRatio(textColor, backgroundColor) >= MIN_CONTRAST_RATIO) {
    return textColor;
  }
  const isLight = getLuminance(textColor) > getLuminance(backgroundColor);
  const [similarColor, oppositeColor] = isLight
    ? [WHITE, BLACK]
    : [BLACK, WHITE];
  return getContrastRatio(similarColor, backgroundColor) >=
    MIN_BOLD_CONTRAST_RATIO
    ? similarColor
    : oppositeColor;
}
