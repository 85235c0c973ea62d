import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

const MAX_CONTENT_WIDTH = 520;
const NARROW_WINDOW_WIDTH = 380;
const SHORT_WINDOW_HEIGHT = 700;

/** The `textWidth` that two columns of text need. */
const TWO_COLUMN_TEXT_WIDTH = 270;

/**
 * Returns the geometry of a screen's centered content column:
 * - `contentWidth`, and the `gutter` on each side of it;
 * - `bottomPadding`, which clears the home indicator or the Android navigation bar;
 * - `textWidth`, which is `contentWidth` divided by the system text scale;
 * - `hasLargeText`, which is true when two columns of text no longer fit;
 * - `isShortWindow`, which is true when decoration would push content out of view.
 */
export function useContentLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const minGutter = width < NARROW_WINDOW_WIDTH ? spacing.lg : spacing.xl;
  const contentWidth = Math.min(width - 2 * minGutter, MAX_CONTENT_WIDTH);
  const textWidth = contentWidth / fontScale;

  return {
    contentWidth,
    gutter: (width - contentWidth) / 2,
    bottomPadding: Math.max(insets.bottom + spacing.xs, spacing.lg),
    textWidth,
    hasLargeText: textWidth < TWO_COLUMN_TEXT_WIDTH,
    isShortWindow: height < SHORT_WINDOW_HEIGHT,
  };
}
