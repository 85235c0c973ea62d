/* The stand-in for Alert, which does nothing in a browser. */

import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { BottomPanel } from '@/shared/components/BottomPanel';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { colors } from '@/shared/theme';
import { createRef, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const hostRef = createRef();

export function requestBrowserConfirmation(options) {
  return new Promise((resolve) => hostRef.current.showDialog({ ...options, resolve }));
}

export function BrowserConfirmationHost() {
  const [dialog, setDialog] = useState(null);
  useImperativeHandle(hostRef, () => ({ showDialog: setDialog }), []);
  if (!dialog) return null;

  function closeDialog(isConfirmed) {
    setDialog(null);
    dialog.resolve(isConfirmed);
  }

  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <BottomPanel title={dialog.title} onClose={() => closeDialog(false)}>
        <AppText color={colors.foregroundMuted}>{dialog.message}</AppText>
        <ButtonRow hasEqualWidths>
          <ActionButton
            label={dialog.cancelLabel}
            variant="secondary"
            onPress={() => closeDialog(false)}
          />
          <ActionButton
            label={dialog.confirmLabel}
            variant={dialog.isDestructive ? 'destructive' : 'primary'}
            onPress={() => closeDialog(true)}
          />
        </ButtonRow>
      </BottomPanel>
    </SafeAreaProvider>
  );
}
