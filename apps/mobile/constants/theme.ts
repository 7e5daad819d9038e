export const colors = {
  primary: '#334155',
  primaryPressed: '#1E293B',
  accent: '#2563EB',
  accentBackground: '#EFF6FF',
  accentBorder: '#BFDBFE',

  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  backdrop: 'rgba(15, 23, 42, 0.45)',
  edgeShadow: 'rgba(15, 23, 42, 0.16)',
  transparent: 'transparent',

  text: '#0F172A',
  textSecondary: '#64748B',
  textDisabled: '#94A3B8',

  inverseSurface: '#1E293B',
  inverseText: '#FFFFFF',
  inverseAccent: '#93C5FD',
  inverseSuccess: '#86EFAC',
  inverseDanger: '#FCA5A5',

  success: '#15803D',
  successBackground: '#F0FDF4',
  successBorder: '#BBF7D0',
  warning: '#B45309',
  warningBackground: '#FFFBEB',
  warningBorder: '#FDE68A',
  danger: '#B91C1C',
  dangerPressed: '#991B1B',
  dangerBackground: '#FEF2F2',
  dangerBorder: '#FECACA',
} as const;
export type ColorName = keyof typeof colors;

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const tones: Record<Tone, { text: ColorName; backgroundColor: string; borderColor: string }> = {
  neutral: { text: 'primary', backgroundColor: colors.surfaceMuted, borderColor: colors.border },
  info: { text: 'accent', backgroundColor: colors.accentBackground, borderColor: colors.accentBorder },
  success: { text: 'success', backgroundColor: colors.successBackground, borderColor: colors.successBorder },
  warning: { text: 'warning', backgroundColor: colors.warningBackground, borderColor: colors.warningBorder },
  danger: { text: 'danger', backgroundColor: colors.dangerBackground, borderColor: colors.dangerBorder },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { control: 10, card: 12, sheet: 16, full: 999 } as const;

export const sizes = { touchTarget: 44, button: 48, header: 56, icon: 22, smallIcon: 18 } as const;

export const opacity = { pressed: 0.6, disabled: 0.4 } as const;

export const shadows = {
  floating: { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.1)' },
  sheet: { boxShadow: '0 -4px 20px rgba(15, 23, 42, 0.12)' },
  dialog: { boxShadow: '0 12px 40px rgba(15, 23, 42, 0.25)' },
} as const;

/** Selections and tool previews on the plan canvas. */
export const previewColors = {
  valid: { stroke: colors.accent, fill: 'rgba(37, 99, 235, 0.16)' },
  invalid: { stroke: '#DC2626', fill: 'rgba(220, 38, 38, 0.16)' },
} as const;

/** The segments of a chart, from the largest to the smallest. */
export const chartColors = [colors.primary, colors.accent, '#60A5FA', colors.borderStrong] as const;
