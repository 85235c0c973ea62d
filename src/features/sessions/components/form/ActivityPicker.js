import { OptionGrid } from '@/shared/components/OptionGrid';
import { ACTIVITY_LABELS } from '@/shared/strings/labels';
import { ACTIVITIES } from '@/shared/utils/activities';

import { ACTIVITY_GLYPHS } from '../activityGlyphs';

/** Six 48 pt options and their gaps. */
const SINGLE_ROW_WIDTH = 318;

const OPTIONS = ACTIVITIES.map((activity) => ({
  value: activity,
  label: ACTIVITY_LABELS[activity],
  glyph: ACTIVITY_GLYPHS[activity],
}));

export function ActivityPicker({ value, onChange }) {
  return (
    <OptionGrid
      label="Activity"
      options={OPTIONS}
      singleRowWidth={SINGLE_ROW_WIDTH}
      value={value}
      onChange={onChange}
    />
  );
}
