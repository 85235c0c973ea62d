import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RingFrame } from './RingFrame';

/** A centered message that fills a screen. `children` is its action. */
export function MessageView({ glyph, title, message, children }) {
  return (
    <View style={styles.container}>
      <RingFrame>
        <Icon glyph={glyph} size={44} color={colors.accent} />
      </RingFrame>
      <AppText role="heading" preset="titleSmall" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.foregroundMuted} isCentered>
        {message}
      </AppText>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    paddingBottom: 2 * spacing.xxl,
    paddingHorizontal: spacing.xl,
  },
  title: { marginTop: spacing.sm },
  action: { alignSelf: 'center', marginTop: spacing.lg, minWidth: 230 },
});
