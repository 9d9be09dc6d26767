const LIGHT_PALETTE = {
  background: '#F8FAFC',
  card: '#FFFFFF',
  muted: '#F1F5F9',
  border: '#E2E8F0',
  foreground: '#0F172A',
  secondary: '#5B6B82',
  scrim: '#0F172A99',
  rail: '#0F172A',
  'rail-text': '#A3B1C6',
  primary: '#4F46E5',
  'primary-text': '#4F46E5',
  'primary-tint': '#EEF2FF',
  'on-primary': '#FFFFFF',
  success: '#047857',
  'success-tint': '#ECFDF5',
  warning: '#B45309',
  'warning-tint': '#FFFBEB',
  danger: '#BE123C',
  'danger-tint': '#FFF1F2',
  info: '#0369A1',
  'info-tint': '#F0F9FF',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorToken = keyof Palette;

const DARK_PALETTE: Palette = {
  background: '#0F172A',
  card: '#1E293B',
  muted: '#273449',
  border: '#334155',
  foreground: '#F1F5F9',
  secondary: '#A3B1C6',
  scrim: '#020617BB',
  rail: '#020617',
  'rail-text': '#A3B1C6',
  primary: '#5B54EC',
  'primary-text': '#A5B4FC',
  'primary-tint': '#2B3166',
  'on-primary': '#FFFFFF',
  success: '#6EE7B7',
  'success-tint': '#123B3A',
  warning: '#FCD34D',
  'warning-tint': '#3D3522',
  danger: '#FDA4AF',
  'danger-tint': '#45253B',
  info: '#7DD3FC',
  'info-tint': '#163A55',
};

export const PALETTES = {light: LIGHT_PALETTE, dark: DARK_PALETTE};
