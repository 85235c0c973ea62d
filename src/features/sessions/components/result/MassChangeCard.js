import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { ValueText } from '@/shared/components/ValueText';
import { useContentLayout } from '@/shared/hooks/useContentLayout';
import { useUnits } from '@/shared/hooks/useUnits';
import { colors, spacing, surfaceStyles } from '@/shared/theme';
import { formatValue } from '@/shared/utils/numberFormat';

import { MassLossGauge } from './MassLossGauge';
import {
  calculateMassLossKg,
  hasDehydrationWarning,
  hasMassGain,
  WARNING_MASS_LOSS_PCT,
} from '../../utils/sweatCalculation';

export function MassChangeCard({ session }) {
  const units = useUnits();
  const { hasLargeText } = useContentLayout();
  const { label, caption, color } = getMassStatus(session);

  return (
    <View style={[styles.card, !hasLargeText && styles.row]}>
      <View style={hasLargeText ? styles.largeGauge : styles.column}>
        <MassLossGauge label={label} massLossPct={session.massLossPct} color={color} />
      </View>
      <View accessible style={[styles.summary, !hasLargeText && styles.column]}>
        <AppText preset="overline" color={hasMassGain(session) ? color : undefined}>
          {label}
        </AppText>
        <ValueText
          value={formatValue(Math.abs(calculateMassLossKg(session)), units.weight)}
          symbol={units.weight.symbol}
        />
        <AppText preset="caption">{caption}</AppText>
      </View>
    </View>
  );
}

function getMassStatus(session) {
  if (hasMassGain(session)) {
    return { label: 'Body mass gained', caption: 'Heavier than before', color: colors.caution };
  }
  const mark = `the ${WARNING_MASS_LOSS_PCT}% mark`;
  return hasDehydrationWarning(session)
    ? { label: 'Body mass lost', caption: `Reached ${mark}`, color: colors.danger }
    : { label: 'Body mass lost', caption: `Under ${mark}`, color: colors.success };
}

const styles = StyleSheet.create({
  card: {
    ...surfaceStyles.card,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  row: { alignItems: 'center', flexDirection: 'row', paddingRight: spacing.sm },
  column: { flex: 1 },
  largeGauge: { alignSelf: 'center', width: 240 },
  summary: { gap: spacing.xs },
});
