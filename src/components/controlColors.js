// The palette tokens of each Button and IconButton variant.
const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  muted: { background: 'surfaceMuted', foreground: 'text' },
  outline: { background: 'surface', foreground: 'text', border: 'border' },
  danger: { background: 'dangerFill', foreground: 'onDangerFill' },
  dangerTonal: { background: 'dangerSurface', foreground: 'danger' },
  media: { background: 'mediaScrim', foreground: 'onMedia' },
  text: { foreground: 'primary' },
  plain: { foreground: 'text' },
  quiet: { foreground: 'textSecondary' },
};

/** Returns the `foreground` token and the `containerStyle` of a control. */
export function getControlColors(colors, variant, isDisabled) {
  const { background, foreground, border } = VARIANTS[variant];
  return {
    foreground: isDisabled ? 'textSecondary' : foreground,
    containerStyle: [
      background && {
        backgroundColor: colors[isDisabled ? 'border' : background],
      },
      border && { borderWidth: 1, borderColor: colors[border] },
      isDisabled && !background && { opacity: 0.5 },
    ],
  };
}
