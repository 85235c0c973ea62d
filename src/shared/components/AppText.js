import { StyleSheet, Text } from 'react-native';

import { colors, textPresets } from '../theme';

/** Text in one of the theme's presets. `color` overrides the preset's color. */
export function AppText({ preset = 'body', color, isCentered = false, style, ...textProps }) {
  return (
    <Text
      style={[
        styles.text,
        styles[preset],
        color && { color },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...textPresets,
  text: { color: colors.foreground, flexShrink: 1, includeFontPadding: false },
  centered: { textAlign: 'center' },
});
