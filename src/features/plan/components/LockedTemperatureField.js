import { useOpenPaywall } from '@/features/pro/hooks/useOpenPaywall';
import { TEMPERATURE_LABEL } from '@/features/sessions/components/form/TemperatureField';
import { AppText } from '@/shared/components/AppText';
import { FieldButton } from '@/shared/components/FieldButton';
import { FormField } from '@/shared/components/FormField';
import { ProLockBadge } from '@/shared/components/ProLockBadge';
import { colors } from '@/shared/theme';

export function LockedTemperatureField() {
  const openPaywall = useOpenPaywall();

  return (
    <FormField label={TEMPERATURE_LABEL}>
      <FieldButton label={`${TEMPERATURE_LABEL}, unlock with Pro`} onPress={openPaywall}>
        <AppText color={colors.foregroundMuted}>Any</AppText>
        <ProLockBadge />
      </FieldButton>
    </FormField>
  );
}
