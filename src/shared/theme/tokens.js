export const colors = {
  background: '#0A0D12',
  surface: '#141922',
  surfaceRaised: '#1D2431',
  outline: '#283142',
  foreground: '#F3F6FA',
  foregroundMuted: '#A9B4C4',
  foregroundSubtle: '#8794A8',
  accent: '#3FD4F4',
  onAccent: '#04212A',
  success: '#55DDA0',
  caution: '#FFC15E',
  danger: '#FF7A70',
  dangerFill: '#C92F2A',
  dangerTrack: '#4D2B30',
  onDangerFill: '#FFFFFF',
  scrim: '#000000A6',
};

export const bandColors = {
  cool: '#86B6FF',
  mild: '#5EE0B5',
  warm: '#FFD66B',
  hot: '#FF9D57',
  extreme: '#FF7DB0',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const radius = { input: 14, row: 16, button: 18, card: 22, badge: 999 };

export const minHeights = { touchTarget: 48, input: 52, button: 56 };

/** Returns the #RRGGBB `color` as #RRGGBBAA, for an `opacity` from 0 to 1. */
export function applyOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
