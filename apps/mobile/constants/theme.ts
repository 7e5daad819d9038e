const lightColors = {
  primary: '#334155',
  primaryPressed: '#1E293B',
  accent: '#2563EB',
  accentBackground: '#EFF6FF',
  accentBorder: '#BFDBFE',

  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  /** Behind a picture of an object, which can be black or white. */
  objectBackground: '#F1F5F9',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  backdrop: 'rgba(15, 23, 42, 0.45)',
  edgeShadow: 'rgba(15, 23, 42, 0.16)',
  transparent: 'transparent',

  text: '#0F172A',
  textSecondary: '#64748B',
  textDisabled: '#94A3B8',
  /** For text and icons on a primary, accent, success, warning or danger fill. */
  textOnFill: '#FFFFFF',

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
};
export type ColorName = keyof typeof lightColors;
type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  primary: '#CBD5E1',
  primaryPressed: '#94A3B8',
  accent: '#60A5FA',
  accentBackground: '#172554',
  accentBorder: '#1E3A8A',

  background: '#020617',
  surface: '#0F172A',
  surfaceMuted: '#1E293B',
  objectBackground: '#5B6B82',
  border: '#334155',
  borderStrong: '#475569',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  edgeShadow: 'rgba(0, 0, 0, 0.6)',
  transparent: 'transparent',

  text: '#F1F5F9',
  textSecondary: '#94A3B8',
  textDisabled: '#64748B',
  textOnFill: '#0F172A',

  inverseSurface: '#334155',
  inverseText: '#FFFFFF',
  inverseAccent: '#93C5FD',
  inverseSuccess: '#86EFAC',
  inverseDanger: '#FCA5A5',

  success: '#4ADE80',
  successBackground: '#052E16',
  successBorder: '#14532D',
  warning: '#FBBF24',
  warningBackground: '#33200A',
  warningBorder: '#78350F',
  danger: '#F87171',
  dangerPressed: '#FCA5A5',
  dangerBackground: '#3B1219',
  dangerBorder: '#7F1D1D',
};

/** Colors of depicted things, which are the same in every theme. */
export const pictureColors = {
  paper: '#FFFFFF',
  edge: '#0F172A',
  /** The gradient across a horizontal cylinder, from its top to its bottom. */
  cylinderShading: [lightColors.edgeShadow, 'transparent', lightColors.edgeShadow, lightColors.backdrop],
} as const;

/** Marks over a user's picture, which is the same in every theme. */
export const overlayColors = {
  walls: lightColors.accent,
  doors: '#F97316',
  windows: '#10B981',
  rooms: 'rgba(37, 99, 235, 0.08)',
  shade: 'rgba(15, 23, 42, 0.5)',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { control: 10, card: 12, sheet: 16, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 48,
  header: 56,
  floatingBar: 420,
  icon: 22,
  smallIcon: 18,
} as const;

export const opacity = { pressed: 0.6, disabled: 0.4 } as const;

export const THEME_NAMES = ['light', 'dark'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export interface Theme {
  name: ThemeName;
  colors: Colors;
  tones: Record<Tone, { text: ColorName; backgroundColor: string; borderColor: string }>;
  shadows: Record<'floating' | 'sheet' | 'dialog', { boxShadow: string }>;
  /** Selections and tool previews on the plan canvas. */
  previewColors: Record<'valid' | 'invalid', { stroke: string; fill: string }>;
  /** The segments of a chart, from the largest to the smallest. */
  chartColors: string[];
}

function createTones(colors: Colors): Theme['tones'] {
  return {
    neutral: { text: 'primary', backgroundColor: colors.surfaceMuted, borderColor: colors.border },
    info: { text: 'accent', backgroundColor: colors.accentBackground, borderColor: colors.accentBorder },
    success: {
      text: 'success',
      backgroundColor: colors.successBackground,
      borderColor: colors.successBorder,
    },
    warning: {
      text: 'warning',
      backgroundColor: colors.warningBackground,
      borderColor: colors.warningBorder,
    },
    danger: { text: 'danger', backgroundColor: colors.dangerBackground, borderColor: colors.dangerBorder },
  };
}

export const themes: Record<ThemeName, Theme> = {
  light: {
    name: 'light',
    colors: lightColors,
    tones: createTones(lightColors),
    shadows: {
      floating: { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.1)' },
      sheet: { boxShadow: '0 -4px 20px rgba(15, 23, 42, 0.12)' },
      dialog: { boxShadow: '0 12px 40px rgba(15, 23, 42, 0.25)' },
    },
    previewColors: {
      valid: { stroke: lightColors.accent, fill: 'rgba(37, 99, 235, 0.16)' },
      invalid: { stroke: '#DC2626', fill: 'rgba(220, 38, 38, 0.16)' },
    },
    chartColors: [lightColors.primary, lightColors.accent, '#60A5FA', lightColors.borderStrong],
  },
  dark: {
    name: 'dark',
    colors: darkColors,
    tones: createTones(darkColors),
    // A shadow alone does not separate two dark surfaces, so sheets and dialogs also have an outline.
    shadows: {
      floating: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.4)' },
      sheet: { boxShadow: `0 0 0 1px ${darkColors.border}, 0 -4px 20px rgba(0, 0, 0, 0.5)` },
      dialog: { boxShadow: `0 0 0 1px ${darkColors.border}, 0 12px 40px rgba(0, 0, 0, 0.6)` },
    },
    previewColors: {
      valid: { stroke: darkColors.accent, fill: 'rgba(96, 165, 250, 0.24)' },
      invalid: { stroke: darkColors.danger, fill: 'rgba(248, 113, 113, 0.24)' },
    },
    chartColors: [darkColors.primary, darkColors.accent, '#2563EB', darkColors.borderStrong],
  },
};
