import type { ReactNode } from 'react';
import { Text as PlainText, StyleSheet, type TextProps } from 'react-native';

import { Announcement } from '@/device/controls/Announcement';
import { SANS, SERIF } from '@/device/controls/look';
import { display } from '@/device/screen/display';

import { type Colours, useColours } from './theme';

/** As on a phone's own screens, titles grow less than body text, which doubles: their long words must still fit. */
const LARGEST_PX = 32;
const maxScale = (sizePx: number) => Math.min(2, LARGEST_PX / sizePx);

const face = (fontFamily: string | undefined, size: number, leading: number, fontWeight: '400' | '600' = '400') => ({
  fontFamily,
  fontWeight,
  fontSize: size * Math.min(display.textScale, maxScale(size)),
  lineHeight: leading * Math.min(display.textScale, maxScale(size)),
  textAlign: 'start' as const,
  // A word too long for its place breaks, rather than pushing its neighbours off the screen.
  minWidth: 0,
  maxWidth: '100%' as const,
});

export const TYPE = StyleSheet.create({
  display: face(SERIF, 30, 36),
  title: face(SERIF, 21, 27),
  heading: face(SERIF, 18, 24),
  body: face(SANS, 16, 23),
  label: face(SANS, 15, 20, '600'),
  caption: face(SANS, 13, 18),
});

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: keyof Colours;
  centred?: boolean;
  /** Enlarges it for a projector. */
  zoom?: number;
}

export function Text({ variant = 'body', tone = 'ink', centred, zoom, style, ...rest }: Props): ReactNode {
  const color = useColours()[tone];
  const { fontSize, lineHeight } = TYPE[variant];
  const zoomed = zoom ? { fontSize: fontSize * zoom, lineHeight: lineHeight * zoom } : null;
  return (
    <>
      <PlainText
        maxFontSizeMultiplier={maxScale(fontSize)}
        {...rest}
        style={[TYPE[variant], { color }, zoomed, centred && styles.centred, style]}
      />
      {rest['aria-live'] && typeof rest.children === 'string' && <Announcement text={rest.children} />}
    </>
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
