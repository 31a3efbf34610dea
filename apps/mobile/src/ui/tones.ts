import type { ColorName } from '@shoe-repair/domain/color-tokens';

export type Tone = 'neutral' | 'accent' | 'info' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'fill' },
  accent: { foreground: 'text', background: 'accentSubtle' },
  info: { foreground: 'info', background: 'infoSubtle' },
  success: { foreground: 'success', background: 'successSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
};
