import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { createStyles, radius, size, spacing } from '../../theme';

const THUMBNAIL_STRIDE = size.touchTarget + spacing.xs;

/** Previous, next, and a thumbnail for each of `uris` that skips the images in between. */
export function ImagePager({ uris, selectedIndex, onSelect }) {
  const styles = useStyles();
  const { t } = useTranslation('share');
  const scrollViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const x = Math.max(0, selectedIndex - 1) * THUMBNAIL_STRIDE;
    scrollViewRef.current.scrollTo({ x, animated: !isMotionReduced });
  }, [isMotionReduced, selectedIndex]);

  return (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeftIcon}
        label={t('previousImage')}
        disabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <ScrollView
        horizontal
        ref={scrollViewRef}
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.thumbnails}
      >
        {uris.map((uri, index) => (
          <Touchable
            key={index}
            role="tab"
            aria-label={t('titles.page', {
              number: index + 1,
              total: uris.length,
            })}
            aria-selected={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={[styles.frame, index === selectedIndex && styles.selected]}
          >
            {uri ? (
              <Image
                source={{ uri }}
                resizeMethod="resize"
                style={styles.thumbnail}
              />
            ) : (
              <View style={styles.thumbnail}>
                <Icon icon={ImageOffIcon} color="textSecondary" size={18} />
              </View>
            )}
          </Touchable>
        ))}
      </ScrollView>
      <IconButton
        icon={ChevronRightIcon}
        label={t('nextImage')}
        disabled={selectedIndex === uris.length - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  thumbnails: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  frame: {
    width: size.touchTarget,
    height: size.touchTarget,
    padding: 2,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
  thumbnail: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input - 4,
    backgroundColor: colors.border,
  },
}));
