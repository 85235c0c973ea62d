import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { RadioOption } from '@/shared/components/RadioOption';
import { useContentLayout } from '@/shared/hooks/useContentLayout';
import { ACTIVITY_LABELS } from '@/shared/strings/labels';
import { colors, spacing, surfaceStyles } from '@/shared/theme';
import { ACTIVITIES } from '@/shared/utils/activities';

import { ACTIVITY_GLYPHS } from '../activityGlyphs';

/** Six 48 pt options and their gaps. In less width the options form two rows. */
const SINGLE_ROW_WIDTH = 318;

export function ActivityPicker({ value, onChange }) {
  const { textWidth } = useContentLayout();
  const flexBasis = textWidth < SINGLE_ROW_WIDTH ? '30%' : '14%';

  return (
    <View role="radiogroup" aria-label="Activity" style={styles.group}>
      {ACTIVITIES.map((activity) => {
        const isSelected = activity === value;
        const color = isSelected ? colors.accent : colors.foregroundMuted;
        return (
          <RadioOption
            key={activity}
            label={ACTIVITY_LABELS[activity]}
            isSelected={isSelected}
            onSelect={() => onChange(activity)}
            style={[styles.option, { flexBasis }, isSelected && surfaceStyles.selected]}
          >
            <Icon glyph={ACTIVITY_GLYPHS[activity]} color={color} />
            <AppText preset="label" color={color} style={styles.label}>
              {ACTIVITY_LABELS[activity]}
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
    flexGrow: 1,
    gap: 2,
    paddingVertical: spacing.sm,
  },
  label: { fontSize: 12 },
});
