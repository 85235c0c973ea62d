import { useIsFocused } from '@react-navigation/native';
import IconX from '@tabler/icons-react-native/IconX';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { Logo } from '@/shared/components/Logo';
import { RingFrame } from '@/shared/components/RingFrame';
import { RoundButton } from '@/shared/components/RoundButton';
import { Screen } from '@/shared/components/Screen';
import { TextButton } from '@/shared/components/TextButton';
import { selectIsPro } from '@/shared/state/settingsSlice';
import { colors, spacing } from '@/shared/theme';

import { BenefitList } from '../components/BenefitList';
import { PriceCard } from '../components/PriceCard';
import { usePrice } from '../hooks/usePrice';
import { selectActiveRequest } from '../state/billingSlice';
import { purchasePro, restorePro } from '../state/billingThunks';

export function PaywallScreen({ navigation }) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isPro = useSelector(selectIsPro);
  const activeRequest = useSelector(selectActiveRequest);
  const { price, reloadPrice } = usePrice();

  useEffect(() => {
    if (isPro && isFocused) navigation.goBack();
  }, [isPro, isFocused, navigation]);

  const header = (
    <View style={styles.header}>
      <RoundButton label="Close" glyph={IconX} onPress={() => navigation.goBack()} />
    </View>
  );

  const footer = (
    <>
      <ActionButton
        label="Unlock"
        isBusy={activeRequest === 'purchase'}
        isDisabled={price.status !== 'ready' || activeRequest === 'restore'}
        onPress={() => dispatch(purchasePro())}
      />
      <TextButton
        label="Restore"
        isBusy={activeRequest === 'restore'}
        isDisabled={activeRequest === 'purchase'}
        onPress={() => dispatch(restorePro())}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <RingFrame>
        <Logo size={62} />
      </RingFrame>
      <View style={styles.titles}>
        <AppText role="heading" preset="title" isCentered>
          Sweatgauge Pro
        </AppText>
        <AppText color={colors.foregroundMuted} isCentered>
          Know your sweat rate in any weather.
        </AppText>
      </View>
      <BenefitList />
      <PriceCard price={price} onRetry={reloadPrice} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end' },
  titles: { gap: spacing.xs, paddingBottom: spacing.sm },
});
