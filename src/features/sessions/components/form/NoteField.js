import { StyleSheet, TextInput } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { FormField } from '@/shared/components/FormField';
import { useInputAppearance } from '@/shared/hooks/useInputAppearance';
import { colors, spacing, surfaceStyles, textPresets } from '@/shared/theme';

import { getNoteLength, MAX_NOTE_LENGTH } from '../../utils/formValidation';

const LABEL = 'Note (optional)';
const COUNTER_MIN_LENGTH = 400;

/** Has no `maxLength`, which would silently truncate pasted text. */
export function NoteField({ ref, note, error, onChange, onBlur }) {
  const { borderStyle, inputProps } = useInputAppearance({ hasError: Boolean(error), onBlur });
  const noteLength = getNoteLength(note);

  return (
    <FormField label={LABEL} error={error}>
      <TextInput
        ref={ref}
        aria-label={LABEL}
        multiline
        placeholder="Effort, clothing, humidity…"
        value={note}
        onChangeText={onChange}
        style={[styles.input, borderStyle]}
        {...inputProps}
      />
      {noteLength >= COUNTER_MIN_LENGTH && (
        <AppText preset="caption">{`${noteLength} of ${MAX_NOTE_LENGTH} characters`}</AppText>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: {
    ...surfaceStyles.input,
    ...textPresets.body,
    color: colors.foreground,
    maxHeight: 160,
    minHeight: 72,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
    width: '100%',
  },
});
