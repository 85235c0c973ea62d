import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Badge({ label, glyph, color = colors.foregroundMuted }) {
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.13) }]}>
      {glyph && <Icon glyph={glyph} size={15} color={color} />}
      <AppText preset="label" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radius.badge,
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
});
