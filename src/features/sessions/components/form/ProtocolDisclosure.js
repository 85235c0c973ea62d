import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { StepList } from '@/shared/components/StepList';
import { TouchTarget } from '@/shared/components/TouchTarget';
import { colors, spacing, surfaceStyles } from '@/shared/theme';

const PROTOCOL_STEPS = [
  'Go to the toilet first, then weigh yourself with no clothes on.',
  'Train for 45 to 120 minutes, and count all you drink.',
  'Take no food or toilet stop in between.',
  'Towel dry and weigh again, on the same scale with no clothes.',
];

/** Calls `onExpanded` once the steps have been laid out. */
export function ProtocolDisclosure({ onExpanded }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={surfaceStyles.row}>
      <TouchTarget
        label="How to test"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon glyph={IconInfoCircle} size={20} color={colors.accent} />
        <AppText preset="bodyStrong" style={styles.title}>
          How to test
        </AppText>
        <Icon
          glyph={isExpanded ? IconChevronUp : IconChevronDown}
          size={20}
          color={colors.foregroundMuted}
        />
      </TouchTarget>
      {isExpanded && (
        <View onLayout={onExpanded} style={styles.steps}>
          <StepList steps={PROTOCOL_STEPS} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  title: { flexGrow: 1 },
  steps: { padding: spacing.md, paddingTop: spacing.xs },
});
