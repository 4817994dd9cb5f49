import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function scaleTextProps(props, fontScale) {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  if (!fontSize || props.allowFontScaling === false) {
    return props;
  }
  const factor = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const scaledStyle = {
    fontSize: fontSize * factor,
    lineHeight: lineHeight && lineHeight * factor,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Simulates a phone's text size setting, which react-native-web fixes at 1. */
export function applyFontScale(fontScale) {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => ({ ...getDimensions(name), fontScale });
  for (const Component of [Text, TextInput]) {
    const { render } = Component;
    Component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
}
