import { MAX_FONT_SCALE } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

// The view below takes the touches where it overlaps the slop, so the top has more.
const HIT_SLOP = { top: 16, bottom: 12, left: 12, right: 12 };

/** A text-only action that takes no more room than its label. */
export function TextLink({
  label,
  color = 'primary',
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  labelStyle,
  ...props
}) {
  return (
    <Touchable hitSlop={HIT_SLOP} {...props}>
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={labelStyle}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
