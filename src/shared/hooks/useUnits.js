import { useSelector } from 'react-redux';

import { selectUnitSystem } from '../state/settingsSlice';
import { UNITS } from '../utils/units';

/** Returns the user's display unit for weight, volume, rate and temperature. */
export function useUnits() {
  return UNITS[useSelector(selectUnitSystem)];
}
