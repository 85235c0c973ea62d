import { OptionGrid } from '@/shared/components/OptionGrid';

/** Five 48 pt options and their gaps. */
const SINGLE_ROW_WIDTH = 264;

/** Each `value` is in minutes. */
const OPTIONS = [
  { value: 60, label: '1 h' },
  { value: 90, label: '1 h 30 min', shortLabel: '1 h 30' },
  { value: 120, label: '2 h' },
  { value: 180, label: '3 h' },
  { value: 240, label: '4 h' },
];

export function DurationPresets({ durationMin, onSelect }) {
  return (
    <OptionGrid
      label="Common durations"
      options={OPTIONS}
      singleRowWidth={SINGLE_ROW_WIDTH}
      value={durationMin}
      onChange={onSelect}
    />
  );
}
