import type { ColorName } from '../shared/theme/colors';

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: 'fill', foreground: 'textMuted' },
  success: { background: 'successFill', foreground: 'success' },
  warning: { background: 'warningFill', foreground: 'warning' },
  danger: { background: 'dangerFill', foreground: 'danger' },
};
