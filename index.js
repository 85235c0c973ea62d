import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent, requireOptionalNativeModule } from 'expo';

import { App } from '@/App';
import { createStoreBilling } from '@/features/pro/utils/createStoreBilling';
import { NativeDateTimePicker } from '@/shared/components/NativeDateTimePicker';
import { requestAlertConfirmation } from '@/shared/utils/requestAlertConfirmation';

const services = {
  storage: AsyncStorage,
  billing: createStoreBilling(requireOptionalNativeModule('AppStoreBilling')),
  requestConfirmation: requestAlertConfirmation,
  DateTimePicker: NativeDateTimePicker,
};

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
