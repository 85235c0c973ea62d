import { useIsFocused } from '@react-navigation/native';
import IconX from '@tabler/icons-react-native/IconX';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ActionButton } from '@/shared/components/ActionButton';
import { RoundButton } from '@/shared/components/RoundButton';
import { Screen } from '@/shared/components/Screen';
import { TextButton } from '@/shared/components/TextButton';
import { useContentLayout } from '@/shared/hooks/useContentLayout';
import { selectIsPro } from '@/shared/state/settingsSlice';
import { spacing } from '@/shared/theme';

import { BenefitList } from '../components/BenefitList';
import { PaywallHeading } from '../components/PaywallHeading';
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
  const { hasLargeText } = useContentLayout();

  useEffect(() => {
    if (isPro && isFocused) navigation.goBack();
  }, [isPro, isFocused, navigation]);

  const header = (
    <View style={styles.header}>
      <RoundButton label="Close" glyph={IconX} onPress={() => navigation.goBack()} />
    </View>
  );

  // The price stays in view beside Unlock, unless large text would make the footer fill the window.
  const priceCard = <PriceCard price={price} onRetry={reloadPrice} />;

  const footer = (
    <>
      {!hasLargeText && <View style={styles.pinnedPrice}>{priceCard}</View>}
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
      <PaywallHeading />
      {hasLargeText && priceCard}
      <BenefitList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end' },
  pinnedPrice: { marginBottom: spacing.sm },
});
