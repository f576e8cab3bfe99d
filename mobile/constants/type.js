/** Typefaces and text styles. */
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { Platform } from 'react-native';

export const fontFiles = { Inter_400Regular, Inter_600SemiBold, Poppins_700Bold };

const isWeb = Platform.OS === 'web';
const family = (name) => (isWeb ? `${name}, system-ui, sans-serif` : name);

export const fonts = {
  regular: family('Inter_400Regular'),
  strong: family('Inter_600SemiBold'),
  title: family('Poppins_700Bold'),
};

// Phones scale points by the user's text size; browsers do that only for rem.
const scalable = (points) => (isWeb ? `${points / 16}rem` : points);
const style = (fontFamily, size, line) => ({
  fontFamily,
  fontSize: scalable(size),
  lineHeight: scalable(line),
});

export const type = {
  figure: style(fonts.strong, 32, 40),
  title: style(fonts.title, 24, 32),
  subfigure: style(fonts.strong, 20, 26),
  heading: style(fonts.title, 18, 26),
  body: style(fonts.regular, 16, 22),
  strong: style(fonts.strong, 16, 22),
  small: style(fonts.regular, 14, 20),
  label: style(fonts.strong, 14, 20),
  caption: style(fonts.regular, 12, 16),
  tag: style(fonts.strong, 12, 16),
};

export const tabularFigures = { fontVariant: ['tabular-nums'] };
