import type { ColorToken } from './colors';

/** The meaning of a badge or a banner. */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, { backgroundClassName: string; color: ColorToken }> = {
  neutral: { backgroundClassName: 'bg-surface-muted', color: 'textMuted' },
  primary: { backgroundClassName: 'bg-primary-subtle', color: 'primary' },
  success: { backgroundClassName: 'bg-success-subtle', color: 'success' },
  warning: { backgroundClassName: 'bg-warning-subtle', color: 'warning' },
  danger: { backgroundClassName: 'bg-danger-subtle', color: 'danger' },
};
