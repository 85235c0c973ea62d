import { Dimensions } from 'react-native';

export function setWindowSize({ width, height, fontScale }) {
  const dimensions = { width, height, fontScale, scale: 2 };
  Dimensions.set({ window: dimensions, screen: dimensions });
}
