import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import { StyleSheet } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';
import { useContentLayout } from '../hooks/useContentLayout';
import { applyOpacity, colors, spacing, surfaceStyles } from '../theme';
import { hideToast } from '../utils/toast';

const TOAST_DURATION_MS = 4000;
const ENTERING_ANIMATION = FadeInUp.duration(200);

/** Keeps the toast below the Back and Close buttons. */
const HEADER_CLEARANCE = 60;

const TONE_ICONS = {
  success: { glyph: IconCircleCheck, color: colors.success },
  info: { glyph: IconInfoCircle, color: colors.accent },
  error: { glyph: IconAlertTriangle, color: colors.danger },
};

/**
 * Renders the toasts of `showToast`. The library's animation is off, because it drops a toast that
 * is shown while the previous one is fading out.
 */
export function ToastHost() {
  return (
    <FlashMessage
      position="top"
      animated={false}
      duration={TOAST_DURATION_MS}
      MessageComponent={Toast}
    />
  );
}

function Toast({ message: { message, type } }) {
  const insets = useSafeAreaInsets();
  const { gutter } = useContentLayout();
  const icon = TONE_ICONS[type];

  return (
    <Animated.View
      key={message}
      entering={ENTERING_ANIMATION}
      style={{ marginHorizontal: gutter, marginTop: insets.top + HEADER_CLEARANCE }}
    >
      <TouchTarget
        label={message}
        accessibilityHint="Dismisses this message"
        onPress={hideToast}
        style={[styles.toast, { borderColor: applyOpacity(icon.color, 0.5) }]}
      >
        <Icon {...icon} />
        <AppText>{message}</AppText>
      </TouchTarget>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...surfaceStyles.row,
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
});
