import { useColorScheme } from 'react-native';

export const lightColors = {
  background: '#F6F6F9',
  surface: '#FFFFFF',
  surfaceRaised: '#ECECF1',
  border: '#DCDCE2',
  borderStrong: '#858592',
  textPrimary: '#131316',
  textSecondary: '#55555F',
  accent: '#6D3AD6',
  accentMuted: '#B79CF7',
  onAccent: '#FFFFFF',
  accentText: '#6230C8',
  accentSurface: '#EEE8FC',
  success: '#176E39',
  successSurface: '#E2F4E8',
  warning: '#845200',
  warningSurface: '#FDF1D8',
  danger: '#B9232B',
  dangerSurface: '#FCE8E9',
  rating: '#C77F00',
  scrim: 'rgba(19, 19, 22, 0.45)',
  ripple: 'rgba(19, 19, 22, 0.12)',
  coverHighlight: 'rgba(255, 255, 255, 0.22)',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#09090B',
  surface: '#121216',
  surfaceRaised: '#1C1C22',
  border: '#2A2A31',
  borderStrong: '#6B6B78',
  textPrimary: '#F2F2F3',
  textSecondary: '#A3A3AE',
  accent: '#7A48E0',
  accentText: '#B79CF7',
  accentSurface: '#221A38',
  success: '#5DC47E',
  successSurface: '#12251A',
  warning: '#F2B036',
  warningSurface: '#2B2110',
  danger: '#F97B7B',
  dangerSurface: '#2E1517',
  rating: '#F2B036',
  scrim: 'rgba(0, 0, 0, 0.7)',
  ripple: 'rgba(242, 242, 243, 0.14)',
};

export const toneColors = {
  neutral: { text: 'textSecondary', surface: 'surfaceRaised' },
  accent: { text: 'accentText', surface: 'accentSurface' },
  success: { text: 'success', surface: 'successSurface' },
  warning: { text: 'warning', surface: 'warningSurface' },
  danger: { text: 'danger', surface: 'dangerSurface' },
} as const satisfies Record<string, { text: ColorName; surface: ColorName }>;

export type Tone = keyof typeof toneColors;

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}
