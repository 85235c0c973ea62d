import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { useContentLayout } from '../hooks/useContentLayout';
import { colors, textPresets } from '../theme';

/** The largest font size, relative to the content width, at which "1,352.6 fl oz" fits a card. */
const LARGE_FONT_SIZE_RATIO = 0.2;

/** A formatted `value` followed by its unit `symbol` in smaller type. */
export function ValueText({ value, symbol, preset = 'numberMedium', color }) {
  return (
    <AppText preset={preset} color={color}>
      {value}
      {symbol && <AppText preset="label" style={styles.symbol}>{` ${symbol}`}</AppText>}
    </AppText>
  );
}

/** The main number of a screen. It scales with the content width, not with the system text size. */
export function LargeValueText({ value, symbol }) {
  const { contentWidth } = useContentLayout();
  const fontSize = Math.min(textPresets.numberLarge.fontSize, contentWidth * LARGE_FONT_SIZE_RATIO);

  return (
    <AppText
      preset="numberLarge"
      maxFontSizeMultiplier={1}
      style={[styles.largeValue, { fontSize }]}
    >
      {value}
      <AppText
        preset="heading"
        color={colors.foregroundMuted}
        maxFontSizeMultiplier={1.5}
        style={styles.symbol}
      >
        {` ${symbol}`}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  largeValue: { marginTop: -6 },
  // On a phone, the line height of nested text applies to the whole line and would clip the value.
  symbol: { letterSpacing: 0, lineHeight: null },
});
