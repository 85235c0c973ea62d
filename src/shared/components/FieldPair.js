import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FormField';
import { useContentLayout } from '../hooks/useContentLayout';
import { spacing } from '../theme';

/**
 * Lays two fields out side by side, with their errors at full width below. When the content is
 * narrower than `minWidth`, it stacks them, each above its own error. `hint` shows while there
 * is no error.
 */
export function FieldPair({ minWidth, firstField, firstError, secondField, secondError, hint }) {
  const { textWidth } = useContentLayout();
  const isStacked = textWidth < minWidth;

  return (
    <View style={styles.fieldWithErrors}>
      <View style={isStacked ? styles.stack : styles.row}>
        <View style={isStacked ? styles.fieldWithErrors : styles.column}>
          {firstField}
          {isStacked && <FieldError error={firstError} />}
        </View>
        <View style={!isStacked && styles.column}>{secondField}</View>
      </View>
      {!isStacked && <FieldError error={firstError} />}
      <FieldError error={secondError} />
      {hint && !firstError && !secondError && <AppText preset="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  fieldWithErrors: { gap: 6 },
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
