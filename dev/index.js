import { App } from '@/App';
import { NativeDateTimePicker } from '@/shared/components/NativeDateTimePicker';
import { requestAlertConfirmation } from '@/shared/utils/requestAlertConfirmation';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { BrowserConfirmationHost, requestBrowserConfirmation } from './browser/browserConfirmation';
import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createScenarioServices } from './scenarios/createScenarioServices';
import './browser/preview.css';

const isBrowser = Platform.OS === 'web';
const queryParams = new URLSearchParams(isBrowser ? window.location.search : '');
const scenarioName = queryParams.get('scenario') ?? process.env.EXPO_PUBLIC_SCENARIO;

const dataServices = scenarioName
  ? createScenarioServices(scenarioName, queryParams.get('units') ?? 'metric')
  : {
      storage: AsyncStorage,
      billing: createFakeBilling({ storage: AsyncStorage, latencyMs: 400 }),
    };

const dialogServices = isBrowser
  ? { requestConfirmation: requestBrowserConfirmation, DateTimePicker: BrowserDateTimePicker }
  : { requestConfirmation: requestAlertConfirmation, DateTimePicker: NativeDateTimePicker };

const services = { ...dialogServices, ...dataServices };

// For the debugger console and the benchmark.
globalThis.devServices = services;

function DevRoot() {
  return (
    <>
      <App services={services} />
      {isBrowser && <BrowserConfirmationHost />}
    </>
  );
}

registerRootComponent(DevRoot);
