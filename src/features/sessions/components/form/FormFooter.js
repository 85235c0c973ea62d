import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { ValueText } from '@/shared/components/ValueText';
import { useContentLayout } from '@/shared/hooks/useContentLayout';
import { useUnits } from '@/shared/hooks/useUnits';
import { colors, spacing } from '@/shared/theme';
import { formatPercent, formatValue } from '@/shared/utils/numberFormat';

import { getFormPrompt } from '../../utils/getFormPrompt';
import { hasDehydrationWarning, hasMassGain } from '../../utils/sweatCalculation';

export function FormFooter({ form, isDraft, onSave }) {
  const { hasLargeText } = useContentLayout();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // Above the keyboard, a summary in large text would leave no space for the focused input.
  const showsSummary = !(hasLargeText && isKeyboardVisible);

  return (
    <View style={[styles.footer, !hasLargeText && styles.row]}>
      {showsSummary && (
        <View accessible style={!hasLargeText && styles.summary}>
          {form.sweatTest ? (
            <LiveResult sweatTest={form.sweatTest} />
          ) : (
            <AppText preset="caption">{getFormPrompt(form, isDraft)}</AppText>
          )}
        </View>
      )}
      <ActionButton label="Save" onPress={onSave} style={styles.saveButton} />
    </View>
  );
}

function LiveResult({ sweatTest }) {
  const units = useUnits();
  const color = hasDehydrationWarning(sweatTest) ? colors.danger : undefined;
  const direction = hasMassGain(sweatTest) ? 'gained' : 'lost';

  return (
    <>
      <ValueText
        value={formatValue(sweatTest.sweatRateMlPerH, units.rate)}
        symbol={units.rate.symbol}
        color={color}
      />
      <AppText preset="caption" color={color}>
        {`${formatPercent(Math.abs(sweatTest.massLossPct))} body mass ${direction}`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
  row: { alignItems: 'center', flexDirection: 'row' },
  summary: { flex: 1 },
  saveButton: { minWidth: '37%' },
});
