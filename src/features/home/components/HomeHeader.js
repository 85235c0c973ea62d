import { useNavigation } from '@react-navigation/native';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectCanAddSession, selectFreeUsageLabel } from '@/features/sessions/state/freeLimit';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { Logo } from '@/shared/components/Logo';
import { RoundButton } from '@/shared/components/RoundButton';
import { SplitRow } from '@/shared/components/SplitRow';
import { useContentLayout } from '@/shared/hooks/useContentLayout';
import { ROUTES } from '@/shared/routes';
import { selectIsPro } from '@/shared/state/settingsSlice';
import { colors, spacing } from '@/shared/theme';

/** In less width, the name is set smaller to keep the header on one row. */
const LARGE_NAME_WIDTH = 320;

export function HomeHeader() {
  const navigation = useNavigation();
  const { textWidth } = useContentLayout();

  return (
    <View style={styles.header}>
      <SplitRow style={styles.titleRow}>
        <View style={styles.brand}>
          <Logo size={28} />
          <AppText role="heading" preset={textWidth < LARGE_NAME_WIDTH ? 'heading' : 'titleSmall'}>
            Sweatgauge
          </AppText>
        </View>
        <TierBadge />
      </SplitRow>
      <RoundButton
        label="Settings"
        glyph={IconSettings}
        onPress={() => navigation.navigate(ROUTES.settings)}
      />
    </View>
  );
}

function TierBadge() {
  const isPro = useSelector(selectIsPro);
  const canAddSession = useSelector(selectCanAddSession);
  const freeUsageLabel = useSelector(selectFreeUsageLabel);

  if (isPro) return <Badge label="Pro" color={colors.accent} />;
  return (
    <Badge label={freeUsageLabel} color={canAddSession ? colors.foregroundMuted : colors.caution} />
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  titleRow: { flex: 1 },
  brand: { alignItems: 'center', flexDirection: 'row', gap: 6, maxWidth: '100%' },
});
