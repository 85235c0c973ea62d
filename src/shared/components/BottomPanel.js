import { Modal, Pressable, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useContentLayout } from '../hooks/useContentLayout';
import { colors, radius, spacing } from '../theme';

/** A modal panel at the bottom of the window. A press outside it calls `onClose`. */
export function BottomPanel({ title, onClose, children }) {
  const { gutter, bottomPadding } = useContentLayout();

  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View style={styles.scrim}>
        <Pressable accessible={false} onPress={onClose} style={styles.outsideArea} />
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: bottomPadding, paddingHorizontal: gutter }]}
        >
          <AppText role="heading" preset="titleSmall">
            {title}
          </AppText>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim, flex: 1 },
  outsideArea: { flex: 1 },
  panel: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    gap: spacing.lg,
    paddingTop: spacing.xl,
  },
});
