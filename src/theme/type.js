import { Platform } from 'react-native';

export const FONT = { regular: 'Nunito-SemiBold', bold: 'Nunito-ExtraBold' };

// A phone scales points by its text size setting. A browser does the same for rem.
const face = (fontFamily, points) => ({
  fontFamily,
  fontSize: Platform.OS === 'web' ? `${points / 16}rem` : points,
});

export const TYPE = {
  title: face(FONT.bold, 24),
  heading: face(FONT.bold, 18),
  strong: face(FONT.bold, 16),
  body: face(FONT.regular, 16),
  label: face(FONT.bold, 14),
  small: face(FONT.regular, 14),
  tag: face(FONT.bold, 12),
  caption: face(FONT.regular, 12),
};

// For text that has no room to grow, or is already as large as anyone needs.
export const FIXED_TYPE = {
  number: { fontFamily: FONT.bold, fontSize: 72, lineHeight: 84 },
  shortNumber: { fontFamily: FONT.bold, fontSize: 52, lineHeight: 60 },
  unit: { fontFamily: FONT.bold, fontSize: 28 },
  tab: { fontFamily: FONT.bold, fontSize: 12 },
};
