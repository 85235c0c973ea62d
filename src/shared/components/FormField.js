import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, spacing } from '../theme';

/** A label above a row of controls, with `error` below. */
export function FormField({ label, error, onLayout, children }) {
  return (
    <View style={styles.field} onLayout={onLayout}>
      <AppText preset="label">{label}</AppText>
      <View style={styles.controls}>{children}</View>
      <FieldError error={error} />
    </View>
  );
}

/** Shows and announces `error`. Renders nothing without one. */
export function FieldError({ error }) {
  useAnnouncement(error);
  if (!error) return null;

  return (
    <AppText role="alert" preset="caption" color={colors.danger}>
      {error}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
