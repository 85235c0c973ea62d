import { useState } from 'react';

import { applyOpacity, colors } from '../theme';

/**
 * Returns the border style for an input's focus and error state, and the props for its TextInput.
 */
export function useInputAppearance({ hasError, onBlur }) {
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.accent : colors.outline;

  return {
    borderStyle: { borderColor: hasError ? colors.danger : focusColor },
    inputProps: {
      cursorColor: colors.accent,
      keyboardAppearance: 'dark',
      placeholderTextColor: colors.foregroundSubtle,
      selectionColor: applyOpacity(colors.accent, 0.7),
      onFocus: () => setIsFocused(true),
      onBlur: () => {
        setIsFocused(false);
        onBlur?.();
      },
    },
  };
}
