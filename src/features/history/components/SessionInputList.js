import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { ListCard } from '@/shared/components/ListCard';
import { SplitRow } from '@/shared/components/SplitRow';
import { useUnits } from '@/shared/hooks/useUnits';
import { colors, spacing } from '@/shared/theme';
import { formatDuration } from '@/shared/utils/duration';
import { formatQuantity } from '@/shared/utils/numberFormat';

export function SessionInputList({ session }) {
  const units = useUnits();
  const { temperatureC } = session;
  const textsByLabel = {
    'Weight before': formatQuantity(session.weightBeforeKg, units.weight),
    'Weight after': formatQuantity(session.weightAfterKg, units.weight),
    'Fluid drunk': formatQuantity(session.fluidMl, units.volume),
    Duration: formatDuration(session.durationMin),
    Temperature:
      temperatureC === null ? 'Not entered' : formatQuantity(temperatureC, units.temperature),
  };

  return (
    <ListCard>
      {Object.entries(textsByLabel).map(([label, text]) => (
        <SplitRow key={label} accessible style={styles.row}>
          <AppText color={colors.foregroundMuted}>{label}</AppText>
          <AppText preset="bodyStrong">{text}</AppText>
        </SplitRow>
      ))}
      {session.note !== null && (
        <View accessible style={[styles.row, styles.note]}>
          <AppText color={colors.foregroundMuted}>Note</AppText>
          <AppText selectable>{session.note}</AppText>
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  note: { gap: spacing.xs },
});
