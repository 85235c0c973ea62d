import { Alert } from 'react-native';

/** Shows the system's confirmation dialog. Resolves to true if the user confirms. */
export function requestAlertConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}) {
  return new Promise((resolve) => {
    const buttons = [
      { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
      {
        text: confirmLabel,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(true),
      },
    ];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
  });
}
