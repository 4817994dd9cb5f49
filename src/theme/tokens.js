export const FONT_FAMILY = 'Inter';
export const MAX_FONT_SCALE = 2;
// For text that is large already, or that shares one line with controls.
export const MAX_HEADER_FONT_SCALE = 1.3;

function defineTextStyle(fontSize, lineHeight, fontWeight, letterSpacing = 0) {
  return {
    fontFamily: FONT_FAMILY,
    fontSize,
    lineHeight,
    fontWeight,
    letterSpacing,
  };
}

export const typography = {
  display: defineTextStyle(28, 34, '700', -0.6),
  title: defineTextStyle(20, 26, '700', -0.3),
  translationLarge: defineTextStyle(28, 38, '600', -0.3),
  translationMedium: defineTextStyle(24, 32, '600', -0.3),
  translationSmall: defineTextStyle(19, 28, '500'),
  input: defineTextStyle(19, 28, '400'),
  heading: defineTextStyle(16, 22, '600'),
  bodyMedium: defineTextStyle(16, 22, '500'),
  body: defineTextStyle(16, 24, '400'),
  label: defineTextStyle(14, 20, '600'),
  secondary: defineTextStyle(14, 20, '400'),
  captionStrong: defineTextStyle(12, 16, '600'),
  caption: defineTextStyle(12, 16, '400'),
  overline: {
    ...defineTextStyle(11, 14, '600', 0.8),
    textTransform: 'uppercase',
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = {
  input: 12,
  control: 16,
  card: 20,
  sheet: 28,
  pill: 999,
};

export const size = {
  icon: 20,
  touchTarget: 44,
  input: 50,
  button: 52,
  tabBar: 58,
};

export const duration = { short: 150, medium: 250 };
