import { StyleSheet, View } from 'react-native';

import { colors, spacing, surfaceStyles } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RadioOption } from './RadioOption';
import { useContentLayout } from '../hooks/useContentLayout';

/**
 * Selects one of up to six `options`, each `{ value, label }` with an optional `glyph` or visible
 * `shortLabel`. They form one row, or rows of three in less width than `singleRowWidth`.
 */
export function OptionGrid({ label, options, singleRowWidth, value, onChange }) {
  const { textWidth } = useContentLayout();
  const flexBasis = textWidth < singleRowWidth ? '30%' : '14%';

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.accent : colors.foregroundMuted;
        return (
          <RadioOption
            key={option.value}
            label={option.label}
            isSelected={isSelected}
            onSelect={() => onChange(option.value)}
            style={[styles.option, { flexBasis }, isSelected && surfaceStyles.selected]}
          >
            {option.glyph && <Icon glyph={option.glyph} color={color} />}
            <AppText preset={option.glyph ? 'labelSmall' : 'bodyStrong'} color={color}>
              {option.shortLabel ?? option.label}
            </AppText>
          </RadioOption>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    ...surfaceStyles.row,
    alignItems: 'center',
    flexGrow: 1,
    gap: 2,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
});
