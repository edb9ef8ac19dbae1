import colors from './colors.json';

export const THEMES = {
  light: {
    scheme: 'light',
    colors: colors.light,
    cardShadow: {boxShadow: '0 2px 10px rgba(74, 54, 24, 0.07)'},
    floatingShadow: {boxShadow: '0 6px 20px rgba(74, 54, 24, 0.16)'},
  },
  dark: {
    scheme: 'dark',
    colors: colors.dark,
    cardShadow: {boxShadow: '0 2px 10px rgba(0, 0, 0, 0.12)'},
    floatingShadow: {boxShadow: '0 6px 20px rgba(0, 0, 0, 0.45)'},
  },
};

/** Illustrations look the same in both themes. */
export const ILLUSTRATION_COLORS = {
  sky: ['#2A1C1C', '#0D1224', '#070B16'],
  sun: ['#FFCF66', '#F9A227', '#EE8417'],
  dot: '#000000',
  clearing: '#8FB4FF',
  phoneFrame: '#3B4560',
  phoneScreen: '#F6F3EE',
  phoneText: '#DAD4CA',
  map: {land: '#E3ECDF', water: '#B7D0EE', road: '#FFFFFF', route: '#2F7DE1'},
  phoneCards: ['#F8C99B', '#B7D0EE', '#C3E1C6'],
};

/** The background on which each accent colour is drawn. */
export const TINT_CLASSES = {
  primary: 'bg-primarySurface',
  success: 'bg-successSurface',
  textMuted: 'bg-surfaceMuted',
};

export const GUTTER = 16;
export const TOUCH_TARGET_SIZE = 48;
export const ANIMATION_DURATION_MS = {control: 160, chart: 600, dot: 900};
