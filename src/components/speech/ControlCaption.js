import { MAX_HEADER_FONT_SCALE } from '../../theme';
import { AppText } from '../AppText';

/** Text beside a microphone. Its scale is capped, because the controls do not scroll. */
export function ControlCaption(props) {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      {...props}
    />
  );
}
