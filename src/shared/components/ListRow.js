import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { TouchTarget } from './TouchTarget';
import { useContentLayout } from '../hooks/useContentLayout';
import { applyOpacity, colors, spacing } from '../theme';

/** A row of a ListCard. It is a button when it has `onPress`. `badge` follows the title. */
export function ListRow({
  glyph,
  title,
  description,
  badge,
  hasChevron = false,
  isDestructive = false,
  isBusy = false,
  onPress,
}) {
  const { hasLargeText } = useContentLayout();
  const tileColors = isDestructive
    ? { color: colors.danger, backgroundColor: applyOpacity(colors.danger, 0.13) }
    : { color: colors.accent };

  const content = (
    <>
      {(isBusy || !hasLargeText) && <IconTile glyph={glyph} isBusy={isBusy} {...tileColors} />}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText preset="heading" color={isDestructive ? colors.danger : colors.foreground}>
            {title}
          </AppText>
          {badge}
        </View>
        <AppText preset="caption">{description}</AppText>
      </View>
      {hasChevron && <Icon glyph={IconChevronRight} size={20} color={colors.foregroundSubtle} />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <TouchTarget
      label={title}
      accessibilityHint={description}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: 13 },
  text: { flex: 1, gap: 2 },
  titleRow: { alignItems: 'center', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
