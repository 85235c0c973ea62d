import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { ActionButton } from './ActionButton';
import { BottomPanel } from './BottomPanel';

/**
 * The system's date and time picker, open while it is mounted. It calls `onChange` with each chosen
 * Date, and `onClose` when the user has finished.
 */
export function NativeDateTimePicker(props) {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

function IosPicker({ value, onChange, onClose }) {
  return (
    <BottomPanel title="Date and time" onClose={onClose}>
      <DateTimePicker
        mode="datetime"
        display="spinner"
        themeVariant="dark"
        value={value}
        onValueChange={(_event, date) => onChange(date)}
        style={styles.iosPicker}
      />
      <ActionButton label="Done" onPress={onClose} />
    </BottomPanel>
  );
}

/** Android has no combined mode, so the date dialog is followed by the time dialog. */
function AndroidPicker({ value, onChange, onClose }) {
  const openDialogs = useEffectEvent(async () => {
    const date = await openAndroidDialog({ mode: 'date', value, maximumDate: new Date() });
    if (date) {
      const dateTime = await openAndroidDialog({ mode: 'time', value: date });
      onChange(dateTime ?? date);
    }
    onClose();
  });

  useEffect(() => {
    openDialogs();
  }, []);

  return null;
}

/** Resolves to the chosen Date, or to null when the dialog closes without one. */
function openAndroidDialog(options) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

const styles = StyleSheet.create({
  iosPicker: { alignSelf: 'center' },
});
