import { DefaultTheme, configureFonts } from 'react-native-paper';

export const colors = {
  backgroundGradient: ['#FFD3DB', '#E9E8FB', '#CDF5D5'],
  background: '#E9E8FB',
  primary: '#2B6CC4',
  primaryContainer: '#E6F0FC',
  primaryText: '#235CAA',
  primaryLight: '#4A90E2',
  secondary: '#6650B8',
  secondaryContainer: '#EFEBFC',
  accent: '#B23A5A',
  accentContainer: '#FFECF0',
  accentLight: '#FFD3DB',
  success: '#23744A',
  successContainer: '#E3F5E9',
  successLight: '#CDF5D5',
  warning: '#8A5A00',
  warningContainer: '#FFF3DC',
  neutralContainer: '#EEF1F8',
  text: '#2E3A59',
  textMuted: '#556280',
  textInverse: '#FFFFFF',
  outline: '#8793AD',
  outlineLight: '#C9D1E0',
  divider: '#E4E9F2',
  inputBackground: '#F6F8FC',
  surface: '#FFFFFF',
  surfaceTranslucent: '#FFFFFFBF',
  backdrop: '#2E3A5966',
};

/** A text or icon color with the container color on which it reaches a 4.5:1 contrast. */
export const tones = {
  primary: { color: colors.primaryText, containerColor: colors.primaryContainer },
  secondary: { color: colors.secondary, containerColor: colors.secondaryContainer },
  accent: { color: colors.accent, containerColor: colors.accentContainer },
  success: { color: colors.success, containerColor: colors.successContainer },
  warning: { color: colors.warning, containerColor: colors.warningContainer },
  neutral: { color: colors.textMuted, containerColor: colors.neutralContainer },
};

/** The tones of the food-by-day grid, indexed by engagement level. */
export const levelTones = [
  { color: colors.text, containerColor: colors.divider },
  { color: colors.text, containerColor: '#DCEAFB' },
  { color: colors.text, containerColor: '#BBD6F6' },
  { color: colors.text, containerColor: '#8FBBEE' },
  { color: colors.textInverse, containerColor: colors.primary },
  { color: colors.textInverse, containerColor: '#1D4E94' },
];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { field: 12, card: 20, full: 999 };

export const shadows = { card: '0 2px 8px #2E3A5914' };

export const MIN_TOUCH_TARGET_SIZE = 44;

/** Android selects a weight by font family, so no style sets `fontWeight`. */
export const fontFamilies = {
  medium: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
};

export const typography = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 36, lineHeight: 46 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: fontFamilies.extraBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  secondaryBold: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: fontFamilies.extraBold, fontSize: 12, lineHeight: 16 },
};

export const paperTheme = {
  ...DefaultTheme,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.primaryContainer,
    secondary: colors.secondary,
    secondaryContainer: colors.secondaryContainer,
    error: colors.accent,
    surface: colors.surface,
    onSurface: colors.text,
    onSurfaceVariant: colors.textMuted,
    inverseSurface: colors.text,
    inverseOnSurface: colors.textInverse,
    outline: colors.outline,
    outlineVariant: colors.divider,
    backdrop: colors.backdrop,
  },
};
