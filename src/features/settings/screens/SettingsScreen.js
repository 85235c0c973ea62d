import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Screen } from '@/shared/components/Screen';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { UnitSystemPicker } from '@/shared/components/UnitSystemPicker';
import { useUnits } from '@/shared/hooks/useUnits';
import { colors, spacing, surfaceStyles } from '@/shared/theme';

import { DataSection } from '../components/DataSection';
import { ProSection } from '../components/ProSection';

export function SettingsScreen() {
  const { weight, volume, temperature } = useUnits();

  return (
    <Screen>
      <SectionHeading title="Units" />
      <View style={styles.unitsCard}>
        <UnitSystemPicker metricLabel="Metric" imperialLabel="Imperial" />
        <AppText preset="caption" isCentered>
          {`${weight.symbol} · ${volume.symbol} · ${temperature.symbol}`}
        </AppText>
      </View>
      <SectionHeading title="Pro" />
      <ProSection />
      <SectionHeading title="Your data" />
      <DataSection />
      <AppText preset="caption" color={colors.foregroundSubtle} isCentered style={styles.about}>
        {`Sweatgauge ${Constants.expoConfig.version}\nEstimates for training, not medical advice.`}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  unitsCard: {
    ...surfaceStyles.card,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  about: { paddingTop: spacing.sm },
});
