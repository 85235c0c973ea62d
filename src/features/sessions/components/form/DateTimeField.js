import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { FieldButton } from '@/shared/components/FieldButton';
import { FormField } from '@/shared/components/FormField';
import { Icon } from '@/shared/components/Icon';
import { useDateTimeLabel } from '@/shared/hooks/useDateTimeLabel';
import { useServices } from '@/shared/services';
import { colors } from '@/shared/theme';

export function DateTimeField({ timestamp, error, onChange, onBlur, onLayout }) {
  const { DateTimePicker } = useServices();
  const dateTimeLabel = useDateTimeLabel(timestamp);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function closePicker() {
    setIsPickerOpen(false);
    onBlur();
  }

  function handlePickerChange(pickedDate) {
    // A picker keeps the previous seconds, which could put the current minute in the future.
    const date = new Date(pickedDate);
    date.setUTCSeconds(0, 0);
    onChange(date.toISOString());
  }

  return (
    <FormField label="Date and time" error={error} onLayout={onLayout}>
      <FieldButton
        label={`Date and time, ${dateTimeLabel}`}
        hasError={Boolean(error)}
        onPress={openPicker}
      >
        <AppText>{dateTimeLabel}</AppText>
        <Icon glyph={IconCalendar} size={20} color={colors.foregroundMuted} />
      </FieldButton>
      {isPickerOpen && (
        <DateTimePicker
          value={new Date(timestamp)}
          onChange={handlePickerChange}
          onClose={closePicker}
        />
      )}
    </FormField>
  );
}
