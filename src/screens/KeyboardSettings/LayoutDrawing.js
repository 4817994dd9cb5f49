import { memo } from 'react';
import { View } from 'react-native';
import { G, Path, Rect } from 'react-native-svg';

import icons from '../../../keyboard/data/icons.json';
import {
  Illustration,
  IllustrationText,
} from '../../components/illustrations/Illustration';
import { createStyles, useTheme } from '../../theme';
import { isVietnamese } from './layouts';
import { KEYBOARD_HEIGHT, KEYBOARD_WIDTH, placeKeys } from './placeKeys';

const KEY_GAP = 5;
const PADDING = 6;
const ICON_SIZE = 24;
const ICON_SCALE = 0.75;
const FUNCTION_LABELS = {
  symbols: '123',
  latin: 'ABC',
  convert: '変換',
  kanaModifier: '小゛゜',
};

/** An icon of icons.json is a list of subpaths: a start point, then cubic Bézier segments. */
function toPathData(subpaths) {
  return subpaths
    .map(([x, y, ...curves]) => `M${x} ${y}C${curves.join(' ')}`)
    .join('');
}

function KeyLabel({ keyName, isFunction, layout }) {
  const { colors } = useTheme();
  if (isFunction && keyName in icons) {
    return (
      <Path
        d={toPathData(icons[keyName])}
        transform={`scale(${ICON_SCALE}) translate(${-ICON_SIZE / 2} ${-ICON_SIZE / 2})`}
        fill="none"
        stroke={colors.text}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  }
  const fontSize = isFunction ? 13 : 19;
  const text = isFunction
    ? (FUNCTION_LABELS[keyName] ?? layout.name)
    : (layout.labels?.[keyName] ?? keyName);
  return (
    <IllustrationText
      y={fontSize / 3}
      fontSize={fontSize}
      fontWeight="500"
      color={keyName === 'space' ? 'textSecondary' : 'text'}
    >
      {text}
    </IllustrationText>
  );
}

function Key({ frame: { name, isFunction, x, y, width, height }, layout }) {
  const { colors } = useTheme();
  const keycap = {
    x: (KEY_GAP - width) / 2,
    y: (KEY_GAP - height) / 2,
    width: width - KEY_GAP,
    height: height - KEY_GAP - 1,
    rx: 7,
  };
  const isTinted = isFunction && name !== 'space';
  return (
    <G transform={`translate(${x + width / 2} ${y + height / 2})`}>
      <Rect {...keycap} y={keycap.y + 1.5} fill={colors.keyShadow} />
      <Rect {...keycap} fill={isTinted ? colors.functionKey : colors.key} />
      <KeyLabel keyName={name} isFunction={isFunction} layout={layout} />
    </G>
  );
}

/** Draws `layout` from the keyboard's own data, at the width of its container. */
export const LayoutDrawing = memo(function LayoutDrawing({
  layout,
  vietnameseMethod,
  style,
}) {
  const styles = useStyles();
  const hasDigitRow = isVietnamese(layout) && vietnameseMethod === 'vni';
  return (
    <View style={[styles.keyboard, style]}>
      <Illustration
        width={KEYBOARD_WIDTH + 2 * PADDING}
        height={KEYBOARD_HEIGHT + 2 * PADDING}
      >
        <G transform={`translate(${PADDING} ${PADDING})`}>
          {placeKeys(layout, hasDigitRow).map((frame, index) => (
            <Key key={index} frame={frame} layout={layout} />
          ))}
        </G>
      </Illustration>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  keyboard: {
    alignItems: 'center',
    backgroundColor: colors.keyboardBackground,
  },
}));
