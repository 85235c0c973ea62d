import { screen } from '@testing-library/react-native';

export const LATEST_CARD_NAME = /^Latest sweat rate/;

/** Returns the tile, row or card that a screen reader reads together with the text `label`. */
export function getGroup(label) {
  let element = screen.getByText(label).parent;
  while (element.type !== 'View' || !element.props.accessible) element = element.parent;
  return element;
}

/** Returns the accessible names of the mounted History rows. */
export function getHistoryRowNames() {
  return screen.getAllByRole('button', { name: /\/h/ }).map((row) => row.props.accessibilityLabel);
}

/** Returns the props of each dot in the trend chart, oldest first, without the selection marker. */
export function getChartDots() {
  const chart = screen.getByLabelText(/^Chart of/, { includeHiddenElements: true });
  const dots = chart.findAll((node) => node.type.displayName === 'Circle' && node.props.r === 5);
  return dots.slice(0, -1).map((dot) => dot.props);
}

export function getChartAxisLabels() {
  return screen
    .getByLabelText(/^Chart of/)
    .findAllByType('RNSVGTSpan')
    .map((label) => label.props.content);
}
