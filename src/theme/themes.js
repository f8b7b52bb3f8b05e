const TONES = ['primary', 'good', 'warning', 'danger', 'textSecondary'];

// Each tint is as strong as it can be while its tone keeps a contrast of 4.5:1 on it.
const createTheme = (isDark, tintAlpha, colors) => ({
  isDark,
  colors,
  tints: Object.fromEntries(TONES.map((tone) => [tone, colors[tone] + tintAlpha])),
  outlines: Object.fromEntries(TONES.map((tone) => [tone, `${colors[tone]}26`])),
  tabBarColor: `${colors.surface}eb`,
});

export const THEMES = {
  light: createTheme(false, '0b', {
    background: '#f8fafc',
    surface: '#ffffff',
    border: '#e2e8f0',
    fieldBorder: '#8290a5',
    text: '#0f172a',
    textSecondary: '#475569',
    textQuiet: '#64748b',
    primary: '#0369a1',
    onPrimary: '#ffffff',
    good: '#047857',
    warning: '#b45309',
    danger: '#b91c1c',
  }),
  dark: createTheme(true, '17', {
    background: '#0f172a',
    surface: '#1e293b',
    border: '#334155',
    fieldBorder: '#64748b',
    text: '#f8fafc',
    textSecondary: '#cbd5e1',
    textQuiet: '#94a3b8',
    primary: '#38bdf8',
    onPrimary: '#0f172a',
    good: '#34d399',
    warning: '#fbbf24',
    danger: '#f87171',
  }),
  dim: createTheme(true, '12', {
    background: '#18181b',
    surface: '#27272a',
    border: '#3f3f46',
    fieldBorder: '#71717a',
    text: '#e4e4e7',
    textSecondary: '#d4d4d8',
    textQuiet: '#a1a1aa',
    primary: '#818cf8',
    onPrimary: '#18181b',
    good: '#34d399',
    warning: '#fbbf24',
    danger: '#f87171',
  }),
};

/** Colours that are the same in every theme. */
export const FIXED_COLORS = {
  heroGradient: ['#1e293b', '#0f172a'],
  signInGradient: ['#0f172a', '#1e1b4b'],
  heroChip: '#ffffff14',
  scrim: '#020617cc',
  paper: '#ffffff',
  ink: '#0f172a',
};
