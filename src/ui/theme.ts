import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { useSystemScheme } from '@/device/screen/useSystemScheme';

const light = {
  paper: '#F7F3EA',
  card: '#FFFDF8',
  sunken: '#ECE6D8',
  ink: '#1F1B16',
  muted: '#5F574B',
  rule: '#D9D1C0',
  edge: '#857C6C',
  accent: '#B23A1C',
  onAccent: '#FFFFFF',
  accentSoft: '#F6E3D8',
};

export type Colours = typeof light;
export type Scheme = 'light' | 'dark';

export const COLOURS: Record<Scheme, Colours> = {
  light,
  dark: {
    paper: '#161412',
    card: '#211E1A',
    sunken: '#2C2823',
    ink: '#F1EBDF',
    muted: '#B3AA9A',
    rule: '#3A352E',
    edge: '#8C8373',
    accent: '#F2906F',
    onAccent: '#1F0E07',
    accentSoft: '#38221A',
  },
};

export const TOUCH_PX = 44;
export const MARGIN_PX = 16;
export const RADIUS_PX = 6;
/** The widest that a column of text or rows gets. */
export const COLUMN_PX = 680;
/** Puts a view in that column, with the page's margins. */
export const COLUMN = {
  width: '100%',
  maxWidth: COLUMN_PX,
  alignSelf: 'center',
  paddingHorizontal: MARGIN_PX,
} as const;

/** Holds a part of the app to one scheme, whatever the system's is. */
export const FixedScheme = createContext<Scheme | null>(null);

export function useScheme(): Scheme {
  const system = useSystemScheme();
  return useContext(FixedScheme) ?? (system === 'dark' ? 'dark' : 'light');
}

export const useColours = (): Colours => COLOURS[useScheme()];

/** Makes a hook that gives a style sheet in the current scheme's colours. */
export function themedStyles<T extends Record<string, ViewStyle | TextStyle>>(build: (colours: Colours) => T): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (scheme: Scheme) => (sheets[scheme] ??= StyleSheet.create(build(COLOURS[scheme])) as T);
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
