import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { RadioOption } from '@/shared/components/RadioOption';
import { useContentLayout } from '@/shared/hooks/useContentLayout';
import { colors, surfaceStyles } from '@/shared/theme';
import { formatDuration } from '@/shared/utils/duration';

const PRESETS = [
  { durationMin: 60, shortLabel: '1 h' },
  { durationMin: 90, shortLabel: '1 h 30' },
  { durationMin: 120, shortLabel: '2 h' },
  { durationMin: 180, shortLabel: '3 h' },
  { durationMin: 240, shortLabel: '4 h' },
];

export function DurationPresets({ durationMin, onSelect }) {
  const { hasLargeText } = useContentLayout();
  const flexBasis = hasLargeText ? '30%' : '15%';

  return (
    <View role="radiogroup" aria-label="Common durations" style={styles.group}>
      {PRESETS.map((preset) => {
        const isSelected = preset.durationMin === durationMin;
        return (
          <RadioOption
            key={preset.durationMin}
            label={formatDuration(preset.durationMin)}
            isSelected={isSelected}
            onSelect={() => onSelect(preset.durationMin)}
            style={[styles.option, { flexBasis }, isSelected && surfaceStyles.selected]}
          >
            <AppText preset="bodyStrong" color={isSelected ? colors.accent : colors.foreground}>
              {preset.shortLabel}
            </AppText>
          </RadioOption>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    ...surfaceStyles.row,
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    flexGrow: 1,
    justifyContent: 'center',
  },
});
