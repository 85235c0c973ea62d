import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, spacing, surfaceStyles } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  info: { iconColor: colors.accent },
  caution: {
    iconColor: colors.caution,
    cardStyle: {
      backgroundColor: applyOpacity(colors.caution, 0.08),
      borderColor: applyOpacity(colors.caution, 0.45),
    },
  },
  danger: {
    iconColor: colors.onDangerFill,
    textColor: colors.onDangerFill,
    titlePreset: 'heading',
    cardStyle: { backgroundColor: colors.dangerFill, borderColor: colors.dangerFill },
  },
};

/** A card of guidance. `tone` is 'info', 'caution' or 'danger'. */
export function NoticeCard({ tone = 'info', glyph, title, message, role }) {
  const { iconColor, textColor, titlePreset = 'bodyStrong', cardStyle } = TONES[tone];

  return (
    <View accessible role={role} style={[styles.card, cardStyle]}>
      <Icon glyph={glyph} color={iconColor} />
      <View style={styles.text}>
        <AppText preset={titlePreset} color={textColor}>
          {title}
        </AppText>
        <AppText preset="caption" color={textColor}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaceStyles.card,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
