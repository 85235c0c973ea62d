import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentLayout } from '../hooks/useContentLayout';
import { colors, spacing } from '../theme';

/**
 * The container of a screen: it scrolls, applies the safe-area insets and pins `footer` to the
 * bottom. `header` is for a screen that hides the navigation bar.
 */
export function Screen({ header, footer, children }) {
  const insets = useSafeAreaInsets();
  const { gutter, bottomPadding } = useContentLayout();
  const gutterStyle = { paddingHorizontal: gutter };

  return (
    <View style={styles.screen}>
      {header && (
        <View style={[styles.header, gutterStyle, { marginTop: insets.top }]}>{header}</View>
      )}
      <ScrollView
        indicatorStyle="white"
        contentContainerStyle={[
          styles.content,
          gutterStyle,
          { paddingBottom: footer ? spacing.xs : bottomPadding },
        ]}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.footer, gutterStyle, { paddingBottom: bottomPadding }]}>{footer}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, flex: 1 },
  header: { paddingBottom: spacing.sm, paddingTop: spacing.xs },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  footer: { gap: spacing.xs, paddingTop: spacing.md },
});
