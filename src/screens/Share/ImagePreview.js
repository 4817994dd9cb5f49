import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { TranslatedPhoto } from '../../components/photo/TranslatedPhoto';
import { Touchable } from '../../components/Touchable';
import { createStyles, radius, spacing } from '../../theme';

const MIN_HEIGHT = 140;
// What the header, language bar, footer and the first lines of the result need.
const RESERVED_HEIGHT = 510;

/** The whole `photo`, painted once it has a `row`, in a frame whose size does not depend on it. */
export function ImagePreview({ photo, row, onOpen }) {
  const styles = useStyles();
  const { t } = useTranslation('share');
  const window = useWindowDimensions();
  const height = Math.max(
    MIN_HEIGHT,
    window.height - RESERVED_HEIGHT * window.fontScale,
  );
  const maxWidth = window.width - 2 * spacing.lg;
  return (
    <Touchable
      aria-label={t('enlargeImage')}
      disabled={!onOpen}
      onPress={onOpen}
      style={[styles.frame, { height }]}
    >
      {photo && (
        <TranslatedPhoto
          photo={photo}
          row={row}
          width={Math.min(maxWidth, (height * photo.width) / photo.height)}
        />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.border,
  },
}));
