import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  KeyboardToolbar,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import { useContentLayout } from '../hooks/useContentLayout';
import { applyOpacity, colors, minHeights, spacing } from '../theme';

/** KeyboardToolbar's fixed height. */
const TOOLBAR_HEIGHT = 42;

/** Space below the focused input for a three-line error message. */
const ERROR_CLEARANCE = 72;

/** The border, the top padding and one button. A correct estimate saves a render after layout. */
const BUTTON_FOOTER_HEIGHT = 1 + spacing.md + minHeights.button;

const TOOLBAR_COLORS = {
  primary: colors.accent,
  disabled: colors.foregroundSubtle,
  background: colors.surfaceRaised,
  ripple: applyOpacity(colors.accent, 0.2),
};
const TOOLBAR_THEME = { light: TOOLBAR_COLORS, dark: TOOLBAR_COLORS };

/**
 * The container of a screen with inputs. The keyboard covers neither the focused one nor `footer`.
 */
export function FormScreen({ scrollViewRef, footer, children }) {
  const { gutter, bottomPadding } = useContentLayout();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [footerHeight, setFooterHeight] = useState(
    footer ? BUTTON_FOOTER_HEIGHT + bottomPadding : 0,
  );

  // Above the keyboard the footer needs no safe-area padding, so that part slides behind it.
  const hiddenFooterHeight = footer ? bottomPadding - spacing.lg : 0;
  const keyboardAccessoryHeight = TOOLBAR_HEIGHT + footerHeight - hiddenFooterHeight;

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={keyboardAccessoryHeight + ERROR_CLEARANCE}
        extraKeyboardSpace={TOOLBAR_HEIGHT}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? spacing.lg : bottomPadding, paddingHorizontal: gutter },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: hiddenFooterHeight - TOOLBAR_HEIGHT }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomPadding, paddingHorizontal: gutter }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
      {/* The closed toolbar is only off-screen, where a screen reader would still reach it. */}
      <KeyboardToolbar theme={TOOLBAR_THEME} aria-hidden={!isKeyboardVisible} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  content: { gap: spacing.md, paddingTop: spacing.xs },
  footer: {
    backgroundColor: colors.surface,
    borderTopColor: colors.outline,
    borderTopWidth: 1,
    paddingTop: spacing.md,
  },
});
