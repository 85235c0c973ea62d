import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

import { colors } from './tokens';

export const fontAssets = {
  BarlowSemiCondensed_600SemiBold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
};

/** One family per weight: Android ignores `fontWeight` on a loaded font. */
export const fontFamilies = {
  number: 'BarlowSemiCondensed_600SemiBold',
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const { number, regular, semiBold, bold } = fontFamilies;

export const textPresets = {
  numberLarge: { fontFamily: number, fontSize: 68, letterSpacing: -1 },
  numberMedium: { fontFamily: number, fontSize: 28 },
  numberSmall: { fontFamily: number, fontSize: 22 },
  title: { fontFamily: bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  titleSmall: { fontFamily: bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.4 },
  heading: { fontFamily: semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18, color: colors.foregroundMuted },
  labelSmall: { fontFamily: semiBold, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18, color: colors.foregroundMuted },
  overline: {
    fontFamily: semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
    color: colors.foregroundSubtle,
  },
};
