import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { RadioOption } from './RadioOption';
import { useContentLayout } from '../hooks/useContentLayout';
import { colors, radius, spacing } from '../theme';

/** Selects one of `options`, each `{ value, label }`. */
export function SegmentedPicker({ label, options, value, onChange, maxFontSizeMultiplier }) {
  const { hasLargeText } = useContentLayout();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioOption
            key={option.label}
            label={option.label}
            isSelected={isSelected}
            onSelect={() => onChange(option.value)}
            style={[styles.option, !hasLargeText && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                preset="bodyStrong"
                color={isSelected ? colors.onAccent : colors.foregroundMuted}
                maxFontSizeMultiplier={maxFontSizeMultiplier}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </RadioOption>
        );
      })}
    </View>
  );
}

// The track is inset from the 48 pt targets, so that it fits in a 44 pt navigation bar.
const TRACK_INSET = 3;
const SEGMENT_INSET = 4;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SEGMENT_INSET },
  track: {
    backgroundColor: colors.background,
    borderColor: colors.outline,
    borderRadius: radius.input,
    borderWidth: 1,
    bottom: TRACK_INSET,
    left: 0,
    position: 'absolute',
    right: 0,
    top: TRACK_INSET,
  },
  option: { flexGrow: 1, paddingVertical: TRACK_INSET + SEGMENT_INSET },
  equalWidth: { flexBasis: 0 },
  segment: {
    borderRadius: radius.input - SEGMENT_INSET,
    flexGrow: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
  },
  selectedSegment: { backgroundColor: colors.accent },
});
