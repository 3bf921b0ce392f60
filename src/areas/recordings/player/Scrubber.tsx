import ChevronFirst from 'lucide-react-native/icons/chevron-first';
import ChevronLast from 'lucide-react-native/icons/chevron-last';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Slider } from '@/device/controls/Slider';
import { formatNumber } from '@/i18n/numbers';
import { clamp } from '@/optics/geometry';
import { useClockSeconds } from '@/time/useClockSeconds';
import { IconButton } from '@/ui/Button';
import { Direction } from '@/ui/Direction';
import { Text } from '@/ui/Text';
import { themedStyles, useColours } from '@/ui/theme';

import { INSTANT_S } from './frames';
import type { Span } from './replayStates';
import { useScreenKeys } from './useScreenKeys';
import type { Viewing } from './useViewing';

/** Half a slider's thumb, by which its travel is shorter than its track at each end. */
const THUMB_INSET_PX = 11;

interface Props {
  viewing: Viewing;
  /** A part to set off from the rest. */
  kept?: Span | null;
}

/** The timeline, with marks over it, and a bar under it wherever the light was on. A clicker goes from mark to mark. */
export function Scrubber({ viewing: { playback, marks, lit }, kept }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ink, edge } = useColours();
  const { clock, span, frameS, seek, step } = playback;
  const lengthS = span.toS - span.fromS;
  const atS = clamp(useClockSeconds(clock) - span.fromS, 0, lengthS);
  const place = t('player.place', { at: formatNumber(atS, 2, 2), length: formatNumber(lengthS, 1, 1) });
  const share = (seconds: number) => `${(100 * seconds) / lengthS}%` as const;
  const over = ({ fromS, toS }: Span) => ({ start: share(fromS - span.fromS), width: share(toS - fromS) });

  // A time that is rounded may fall just short of its frame or its event.
  const goTo = (videoS: number) => seek(videoS + INSTANT_S);
  const back = () => goTo(marks.findLast((mark) => mark.atS < clock.now() - frameS)?.atS ?? span.fromS);
  const forward = () => goTo(marks.find((mark) => mark.atS > clock.now())?.atS ?? span.toS);
  const marked = marks.length > 0;
  useScreenKeys({ PageUp: marked ? back : () => step(-1), PageDown: marked ? forward : () => step(1) });
  return (
    <View>
      <Direction ltr style={styles.row}>
        {marked && <IconButton repeats glyph={ChevronFirst} label={t('player.markBack')} onPress={back} />}
        <View style={styles.fill}>
          <View style={styles.track}>
            {kept && <View testID="kept" style={[styles.kept, over(kept)]} />}
            {lit.map((on) => (
              <View key={on.fromS} testID="lit" style={[styles.lit, over(on)]} />
            ))}
            {marks.map((mark) => (
              <View
                key={mark.atS}
                testID={mark.chapter ? 'chapter' : 'mark'}
                style={[styles.mark, mark.chapter && styles.chapter, { start: share(mark.atS - span.fromS) }]}
              />
            ))}
          </View>
          <View>
            <Slider
              passesKeys
              label={t('player.position')}
              valueText={place}
              value={atS}
              min={0}
              max={Math.max(frameS, lengthS)}
              step={frameS}
              colour={ink}
              trackColour={edge}
              onChange={(seconds) => goTo(span.fromS + seconds)}
            />
          </View>
        </View>
        {marked && <IconButton repeats glyph={ChevronLast} label={t('player.markForward')} onPress={forward} />}
      </Direction>
      <View aria-hidden style={styles.legend}>
        <Text variant="caption" tone="muted" style={styles.place}>
          {place}
        </Text>
        {lit.length > 0 && (
          <>
            <View style={styles.swatch} />
            <Text variant="caption" tone="muted">
              {t('player.lightOn')}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  track: { position: 'absolute', start: THUMB_INSET_PX, end: THUMB_INSET_PX, top: 0, pointerEvents: 'none' },
  kept: {
    position: 'absolute',
    top: 8,
    height: 28,
    borderWidth: 2,
    borderRadius: 3,
    borderColor: colours.accent,
    backgroundColor: colours.accentSoft,
  },
  lit: { position: 'absolute', top: 27, height: 7, minWidth: 2, backgroundColor: colours.accent },
  mark: { position: 'absolute', top: 12, width: 2, height: 7, marginStart: -1, backgroundColor: colours.muted },
  chapter: { top: 6, width: 3, height: 14, backgroundColor: colours.ink },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: -6,
    pointerEvents: 'none',
  },
  place: { flexGrow: 1, fontVariant: ['tabular-nums'] },
  swatch: { width: 14, height: 7, backgroundColor: colours.accent },
}));
