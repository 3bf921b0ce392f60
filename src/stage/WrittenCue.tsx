import type { ReactNode } from 'react';

import { cuesAreSpoken } from '@/i18n/speech';
import { LiveRegion } from '@/ui/LiveRegion';
import { Text } from '@/ui/Text';
import { RADIUS_PX, themedStyles } from '@/ui/theme';

import type { Box } from './placement';

interface Props {
  text: string | null;
  area: Box | undefined;
  textScale: number;
  /** Writes it even where a voice says it. */
  always?: boolean;
}

/** A cue that no voice says, in writing, in the middle of an area that it never leaves. */
export function WrittenCue({ text, area, textScale, always }: Props): ReactNode {
  const styles = useStyles();
  const size = { fontSize: 16 * textScale, lineHeight: 23 * textScale };
  return (
    <LiveRegion testID="stage-cue" text={text} style={[styles.area, area]}>
      {text && area && (always || !cuesAreSpoken()) ? (
        <Text centred tone="muted" allowFontScaling={false} style={[styles.words, size]}>
          {text}
        </Text>
      ) : null}
    </LiveRegion>
  );
}

const useStyles = themedStyles((colours) => ({
  area: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  words: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS_PX,
    overflow: 'hidden',
    backgroundColor: colours.paper,
  },
}));
