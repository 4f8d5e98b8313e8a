import { palette, statusColours } from '@bwalo/core/brand';
import { DefaultTheme, type Theme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

export const colours = {
  ...palette,
  onDark: palette.card,
  onDarkMuted: '#D5ECEF',
  onDarkLine: '#FFFFFF66',
  onDarkFaint: '#FFFFFF1F',
  court: '#1B8492',
  scrim: '#0A1D21A6',
  good: statusColours.good.ink,
  waiting: statusColours.waiting.ink,
  bad: statusColours.bad.ink,
} as const;
export type Colour = keyof typeof colours;

export const tones = statusColours;
export type Tone = keyof typeof tones;

export const avatarColours = [
  { ink: '#7A3E00', fill: '#FDE3C8' },
  { ink: '#8C1D40', fill: '#FBD9E2' },
  { ink: '#44308F', fill: '#E4DDFB' },
  { ink: '#0B4650', fill: '#CDEBEF' },
  { ink: '#1D5C2B', fill: '#D6F1D8' },
  { ink: '#1B4784', fill: '#D7E6FC' },
  { ink: '#665200', fill: '#F8EFB9' },
] as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 12, card: 16, sheet: 24, round: 999 } as const;
export const TOUCH_TARGET = 44;
export const shadows = { card: '0 1px 6px #0B465014', raised: '0 4px 20px #0B465029' } as const;

export const fonts = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
} as const;

export const typeScale = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 17 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
});

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.medium } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colours.primary,
    background: colours.background,
    surface: colours.card,
    onSurface: colours.text,
    outline: colours.outline,
    outlineVariant: colours.line,
    error: colours.bad,
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colours.primary,
    background: colours.background,
    card: colours.card,
    text: colours.text,
    border: colours.line,
    notification: colours.bad,
  },
};
