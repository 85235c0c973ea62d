import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { SplitRow } from '@/shared/components/SplitRow';
import { TextButton } from '@/shared/components/TextButton';
import { useServices } from '@/shared/services';
import { applyOpacity, colors, radius } from '@/shared/theme';

export function RestoredDraftBar({ onStartOver }) {
  const { requestConfirmation } = useServices();

  async function confirmStartOver() {
    const isConfirmed = await requestConfirmation({
      title: 'Start over?',
      message: 'This clears what you entered for the test in progress.',
      confirmLabel: 'Start over',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) onStartOver();
  }

  return (
    <SplitRow style={styles.bar}>
      <AppText preset="caption" color={colors.foreground} style={styles.message}>
        Picked up where you left off
      </AppText>
      <TextButton label="Start over" onPress={confirmStartOver} />
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: applyOpacity(colors.accent, 0.1),
    borderRadius: radius.row,
    paddingHorizontal: 14,
  },
  message: { flexBasis: '50%', flexGrow: 1, paddingVertical: 6 },
});
