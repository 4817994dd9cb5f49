import { getLanguage } from '@tolka/common';
import { useMemo } from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';

import { FONT_FAMILY, useTheme } from '../../theme';
import { FadeIn } from '../FadeIn';
import { getFrameStyle } from './overlay/frames';
import { getLegibleColor } from './overlay/getLegibleColor';
import {
  INSET_RATIO,
  layoutOverlay,
  LINE_HEIGHT_RATIO,
} from './overlay/layoutOverlay';

// The server reads a transparent image against the same grey.
const TRANSPARENCY_BACKGROUND = '#808080';
const NO_BLOCKS = [];

function PatchBackground({ block, patch, scale }) {
  const blur = block.lineThickness * scale * 0.14;
  const style = {
    backgroundColor: block.backgroundColor,
    borderRadius: blur,
    // A soft edge in the same colour blends the patch into the photo.
    boxShadow: `0 0 ${blur}px ${blur / 2}px ${block.backgroundColor}`,
  };
  return <View style={[getFrameStyle(patch.frame, scale), style]} />;
}

function PatchText({ block, patch, scale, languageCode }) {
  const fontSize = patch.fontSize * scale;
  const width = patch.frame.width * scale - 2 * INSET_RATIO * fontSize;
  // Lines are already broken. A far wider box keeps a wider font from breaking them again.
  const overflowShare = { left: 0, center: 0.5, right: 1 }[block.alignment];
  const style = {
    width: width * 2,
    marginLeft: INSET_RATIO * fontSize - width * overflowShare,
    color: getLegibleColor(block),
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_RATIO,
    textAlign: block.alignment,
    writingDirection: getLanguage(languageCode).isRightToLeft ? 'rtl' : 'ltr',
  };
  return (
    <View style={[getFrameStyle(patch.frame, scale), styles.textFrame]}>
      <Text allowFontScaling={false} style={[styles.text, style]}>
        {patch.lines.join('\n')}
      </Text>
    </View>
  );
}

function PatchTarget({ block, patch, scale, isSelected, onSelect }) {
  const { colors } = useTheme();
  const thickness = block.lineThickness * scale;
  const selectedStyle = {
    borderRadius: thickness * 0.15,
    boxShadow: `0 0 0 2px ${colors.onMedia}, 0 0 0 6px ${colors.primary}`,
  };
  return (
    <Pressable
      testID={`patch-${patch.blockIndex}`}
      focusable={false}
      hitSlop={thickness / 3}
      onPress={() => onSelect(patch.blockIndex)}
      style={[getFrameStyle(patch.frame, scale), isSelected && selectedStyle]}
    />
  );
}

/**
 * Draws `photo` at `width`, with the translations of the History `row`, if any, painted over its
 * text. Screen readers skip it; give them the blocks as a list.
 */
export function TranslatedPhoto({
  ref,
  photo,
  row,
  width,
  isOriginalShown = false,
  selectedIndex,
  onSelect,
}) {
  const scale = width / photo.width;
  const blocks = row?.blocks ?? NO_BLOCKS;
  const patches = useMemo(() => layoutOverlay(blocks, photo), [blocks, photo]);
  const renderPatches = (Layer, getProps) =>
    patches.map(patch => (
      <Layer
        key={patch.blockIndex}
        block={blocks[patch.blockIndex]}
        patch={patch}
        scale={scale}
        {...getProps?.(patch)}
      />
    ));

  return (
    <View
      aria-hidden
      ref={ref}
      collapsable={false}
      style={[styles.photo, { width, height: photo.height * scale }]}
    >
      <Image source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
      {row && !isOriginalShown && (
        <FadeIn style={StyleSheet.absoluteFill}>
          {renderPatches(PatchBackground)}
          {renderPatches(PatchText, () => ({ languageCode: row.targetLang }))}
        </FadeIn>
      )}
      {onSelect &&
        renderPatches(PatchTarget, ({ blockIndex }) => ({
          isSelected: blockIndex === selectedIndex,
          onSelect,
        }))}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { overflow: 'hidden', backgroundColor: TRANSPARENCY_BACKGROUND },
  textFrame: { justifyContent: 'center' },
  text: {
    fontFamily: FONT_FAMILY,
    fontWeight: '600',
    includeFontPadding: false,
  },
});
