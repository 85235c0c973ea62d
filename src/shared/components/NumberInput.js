import { useImperativeHandle, useRef } from 'react';
import { Pressable, StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { AppText } from './AppText';
import { useInputAppearance } from '../hooks/useInputAppearance';
import { colors, spacing, surfaceStyles, textPresets } from '../theme';

/**
 * A numeric text input with its unit `symbol`. `minWidth` is the width that it needs at 100% text
 * size. `keyboardType` is 'decimal-pad' or 'number-pad': Samsung's 'numeric' pad can lack a point.
 */
export function NumberInput({ ref, label, symbol, minWidth, hasError, onBlur, ...textInputProps }) {
  const { fontScale } = useWindowDimensions();
  const { borderStyle, inputProps } = useInputAppearance({ hasError, onBlur });
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current, []);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current.focus()}
      style={[styles.container, borderStyle, { flexBasis: minWidth * fontScale }]}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoComplete="off"
        style={styles.input}
        {...inputProps}
        {...textInputProps}
      />
      <AppText aria-hidden preset="label" style={styles.symbol}>
        {symbol}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: {
    ...surfaceStyles.input,
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    paddingRight: spacing.md,
  },
  input: {
    ...textPresets.numberSmall,
    alignSelf: 'stretch',
    color: colors.foreground,
    flex: 1,
    minWidth: 0,
    paddingLeft: 14,
    paddingRight: 0,
    paddingVertical: spacing.xs,
  },
  symbol: { flexShrink: 0 },
});
