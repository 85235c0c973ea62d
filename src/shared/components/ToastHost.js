import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import { StyleSheet } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';
import { useContentLayout } from '../hooks/useContentLayout';
import { colors, spacing, surfaceStyles } from '../theme';

const TOAST_DURATION_MS = 4000;

/** Keeps the toast below the Back and Close buttons. */
const HEADER_CLEARANCE = 60;

const TONE_ICONS = {
  success: { glyph: IconCircleCheck, color: colors.success },
  info: { glyph: IconInfoCircle, color: colors.accent },
  error: { glyph: IconAlertTriangle, color: colors.danger },
};

/** Renders the toasts of `showToast`. */
export function ToastHost() {
  const isMotionReduced = useReducedMotion();

  return (
    <FlashMessage
      position="top"
      animated={!isMotionReduced}
      duration={TOAST_DURATION_MS}
      MessageComponent={Toast}
    />
  );
}

function Toast({ message: { message, type } }) {
  const insets = useSafeAreaInsets();
  const { gutter } = useContentLayout();

  return (
    <TouchTarget
      label={message}
      accessibilityHint="Dismisses this message"
      onPress={() => hideMessage()}
      style={[styles.toast, { marginHorizontal: gutter, marginTop: insets.top + HEADER_CLEARANCE }]}
    >
      <Icon {...TONE_ICONS[type]} />
      <AppText>{message}</AppText>
    </TouchTarget>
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
