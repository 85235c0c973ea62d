import { useDispatch, useSelector } from 'react-redux';

import { SegmentedPicker } from './SegmentedPicker';
import { selectUnitSystem, unitSystemChanged } from '../state/settingsSlice';

/** Changes `settings.unitSystem`. */
export function UnitSystemPicker({ metricLabel, imperialLabel, maxFontSizeMultiplier }) {
  const dispatch = useDispatch();
  const unitSystem = useSelector(selectUnitSystem);

  return (
    <SegmentedPicker
      label="Units"
      options={[
        { value: 'metric', label: metricLabel },
        { value: 'imperial', label: imperialLabel },
      ]}
      value={unitSystem}
      onChange={(value) => dispatch(unitSystemChanged(value))}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
    />
  );
}
