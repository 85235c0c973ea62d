import { StyleSheet, View } from 'react-native';

import { UnitSystemPicker } from '@/shared/components/UnitSystemPicker';
import { spacing } from '@/shared/theme';

/** The form's kg/lb switch. The navigation bar has a fixed height, so its text scale is capped. */
export function HeaderUnitPicker() {
  return (
    <View style={styles.container}>
      <UnitSystemPicker metricLabel="kg" imperialLabel="lb" maxFontSizeMultiplier={1.4} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginRight: spacing.sm, width: 106 },
});
