import { colors, fontFamilies } from '@/shared/theme';

/**
 * React Navigation's theme. Its fonts omit `fontWeight`, with which Android drops a loaded font.
 */
export const navigationTheme = {
  dark: true,
  colors: {
    primary: colors.foreground,
    background: colors.background,
    card: colors.background,
    text: colors.foreground,
    border: colors.outline,
    notification: colors.accent,
  },
  fonts: {
    regular: { fontFamily: fontFamilies.regular },
    medium: { fontFamily: fontFamilies.semiBold },
    bold: { fontFamily: fontFamilies.semiBold },
    heavy: { fontFamily: fontFamilies.bold },
  },
};
