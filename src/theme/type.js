import { Platform } from 'react-native';

export const FONT = { regular: 'Nunito-SemiBold', bold: 'Nunito-ExtraBold' };

// A phone scales points by its text size setting. A browser does the same for rem.
const textStyle = (fontFamily, points) => ({
  fontFamily,
  fontSize: Platform.OS === 'web' ? `${points / 16}rem` : points,
});

export const TYPE = {
  title: textStyle(FONT.bold, 24),
  heading: textStyle(FONT.bold, 18),
  strong: textStyle(FONT.bold, 16),
  body: textStyle(FONT.regular, 16),
  label: textStyle(FONT.bold, 14),
  small: textStyle(FONT.regular, 14),
  tag: textStyle(FONT.bold, 12),
  caption: textStyle(FONT.regular, 12),
};

// For text that has no room to grow, or is already as large as anyone needs.
export const FIXED_TYPE = {
  number: { fontFamily: FONT.bold, fontSize: 72, lineHeight: 84 },
  shortNumber: { fontFamily: FONT.bold, fontSize: 52, lineHeight: 60 },
  unit: { fontFamily: FONT.bold, fontSize: 28 },
  tab: { fontFamily: FONT.bold, fontSize: 12 },
};
