import { AppText } from './AppText';
import { Touchable } from './Touchable';

const HIT_SLOP = 12;

/** A text-only action that takes no more room than its label. */
export function TextLink({ label, color = 'primary', ...props }) {
  return (
    <Touchable hitSlop={HIT_SLOP} {...props}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}
