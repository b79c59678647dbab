import { useColorScheme } from 'react-native';

const light = {
  ground: '#f6f2ec',
  card: '#ffffff',
  sunken: '#ebe5dc',
  border: '#e3dcd2',
  outline: '#8f877f',
  scrim: 'rgba(29, 20, 27, 0.5)',
  ink: '#1d1a1c',
  muted: '#524b4f',
  hint: '#736b6f',
  onAccent: '#ffffff',
  accent: '#6b2360',
  accentSoft: '#f4e6f1',
  /** Beside the accent in charts. It differs in lightness too, for those who cannot tell hues. */
  secondSeries: '#3f9d63',
  neutral: '#474145',
  neutralSoft: '#eee9e2',
  info: '#17457f',
  infoSoft: '#e1edfb',
  success: '#14532d',
  successSoft: '#dcf2e1',
  warning: '#6e3f00',
  warningSoft: '#fdeec9',
  danger: '#961a14',
  dangerSoft: '#fde6e2',
};

export type Colors = typeof light;

const dark: Colors = {
  ground: '#171416',
  card: '#231f22',
  sunken: '#332d31',
  border: '#3a3438',
  outline: '#7d7479',
  scrim: 'rgba(0, 0, 0, 0.65)',
  ink: '#f5f0ee',
  muted: '#c2b9be',
  hint: '#9d9499',
  onAccent: '#2e0a28',
  accent: '#eab0df',
  accentSoft: '#40243b',
  secondSeries: '#3f9d63',
  neutral: '#d9d1d5',
  neutralSoft: '#373135',
  info: '#b0d1fb',
  infoSoft: '#1b2f49',
  success: '#a3e0b3',
  successSoft: '#183524',
  warning: '#f7d085',
  warningSoft: '#3f2e0e',
  danger: '#ffb6ad',
  dangerSoft: '#481e1b',
};

/** What a colour means. Each has a soft partner for backgrounds. */
export type Tone = 'neutral' | 'accent' | 'info' | 'success' | 'warning' | 'danger';
export type Ink = Tone | 'ink' | 'muted' | 'onAccent' | 'ground';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 12, card: 14, sheet: 22, pill: 999 } as const;
export const size = { target: 48, mainAction: 56, content: 640 } as const;

/** Keeps content to a readable width on a tablet. */
export const contentWidth = { width: '100%', maxWidth: size.content, alignSelf: 'center' } as const;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? dark : light;
}
