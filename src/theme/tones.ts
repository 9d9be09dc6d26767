import type {ColorToken} from './palette';

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export const TONES: Record<Tone, {color: ColorToken; tintClassName: string}> = {
  primary: {color: 'primary-text', tintClassName: 'bg-primary-tint'},
  success: {color: 'success', tintClassName: 'bg-success-tint'},
  warning: {color: 'warning', tintClassName: 'bg-warning-tint'},
  danger: {color: 'danger', tintClassName: 'bg-danger-tint'},
  info: {color: 'info', tintClassName: 'bg-info-tint'},
  neutral: {color: 'secondary', tintClassName: 'bg-muted'},
};
