export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 12, card: 16, dialog: 20, header: 25, pill: 999 } as const;
export const size = { touchTarget: 48, button: 52, icon: 24, smallIcon: 18, iconTile: 44 } as const;

export const typography = {
  caption: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyMedium: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  bodyBold: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  header: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  brand: { fontSize: 36, lineHeight: 44, fontWeight: '700' },
} as const;

const sharedColors = {
  headerStart: '#002957',
  headerEnd: '#1a4a7a',
  onHeader: '#ffffff',
  onHeaderSecondary: '#dbe7f5',
  headerTrack: '#557398',
  inputBorder: '#7b8797',
  /** Never for text. */
  accent: '#ff9f43',
  onAccent: '#002957',
  backdrop: 'rgba(4, 14, 28, 0.6)',
  ripple: 'rgba(123, 135, 151, 0.28)',
  transparent: 'transparent',
};

const lightColors = {
  ...sharedColors,
  primary: '#002957',
  onPrimary: '#ffffff',
  heading: '#002957',
  tint: '#e9f0f7',
  chart: '#b9cde5',
  page: '#f5f7fa',
  card: '#ffffff',
  text: '#111827',
  textSecondary: '#4b5563',
  divider: '#e1e6ed',
  error: '#b91c1c',
};

const darkColors: typeof lightColors = {
  ...sharedColors,
  primary: '#9cc4f5',
  onPrimary: '#002957',
  heading: '#dbe9fb',
  tint: '#1d3350',
  chart: '#3d5f8a',
  page: '#0b1420',
  card: '#152235',
  text: '#eef2f7',
  textSecondary: '#aab6c6',
  divider: '#2a3b53',
  error: '#fca5a5',
};

const lightTones = {
  warning: { fill: '#fef3c7', text: '#92400e', border: '#f59e0b' },
  info: { fill: '#e0e7ff', text: '#3730a3', border: '#4f46e5' },
  success: { fill: '#dcfce7', text: '#166534', border: '#16a34a' },
  danger: { fill: '#fee2e2', text: '#991b1b', border: '#dc2626' },
  neutral: { fill: '#eceef2', text: '#374151', border: '#6b7280' },
};

const darkTones: typeof lightTones = {
  warning: { fill: '#3b2a08', text: '#fde68a', border: '#f59e0b' },
  info: { fill: '#23265a', text: '#c7d2fe', border: '#818cf8' },
  success: { fill: '#0f3322', text: '#bbf7d0', border: '#22c55e' },
  danger: { fill: '#431518', text: '#fecaca', border: '#f87171' },
  neutral: { fill: '#263243', text: '#d7dde6', border: '#8b95a5' },
};

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  cardShadow: '0 2px 8px rgba(0, 41, 87, 0.08)',
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: darkTones,
  cardShadow: 'none',
};

export type Theme = typeof lightTheme;
export type ColorName = keyof Theme['colors'];
export type Tone = keyof Theme['tones'];
