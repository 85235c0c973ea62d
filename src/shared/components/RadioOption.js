import { TouchTarget } from './TouchTarget';
import { playHaptic } from '../utils/haptics';

/** One choice in a radio group. The caller styles it. */
export function RadioOption({ isSelected, onSelect, ...targetProps }) {
  function handlePress() {
    playHaptic('selection');
    onSelect();
  }

  return (
    <TouchTarget role="radio" aria-checked={isSelected} onPress={handlePress} {...targetProps} />
  );
}
