import { ActionButton } from '@/shared/components/ActionButton';
import { BottomPanel } from '@/shared/components/BottomPanel';
import { colors, fontFamilies, minHeights, radius, spacing } from '@/shared/theme';

const MS_PER_MINUTE = 60_000;

const INPUT_STYLE = {
  backgroundColor: colors.surfaceRaised,
  border: `1px solid ${colors.outline}`,
  borderRadius: radius.input,
  color: colors.foreground,
  colorScheme: 'dark',
  fontFamily: fontFamilies.regular,
  fontSize: 17,
  minHeight: minHeights.input,
  outlineColor: colors.accent,
  paddingInline: spacing.lg,
};

/** The stand-in for the native picker, which renders nothing in a browser. */
export function BrowserDateTimePicker({ value, onChange, onClose }) {
  function handleChange(event) {
    const date = new Date(event.target.value);
    if (!Number.isNaN(date.getTime())) onChange(date);
  }

  return (
    <BottomPanel title="Date and time" onClose={onClose}>
      <input
        type="datetime-local"
        aria-label="Date and time"
        defaultValue={formatLocalDateTime(value)}
        onChange={handleChange}
        style={INPUT_STYLE}
      />
      <ActionButton label="Done" onPress={onClose} />
    </BottomPanel>
  );
}

/** Returns `date` in local time as YYYY-MM-DDThh:mm. */
function formatLocalDateTime(date) {
  const localTimeMs = date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE;
  return new Date(localTimeMs).toISOString().slice(0, 16);
}
