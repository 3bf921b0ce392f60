import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Direction } from '@/ui/Direction';

import type { Playback } from './usePlayback';
import { useScreenKeys } from './useScreenKeys';

const RATES = [
  { value: 0.25, label: '¼×' },
  { value: 0.5, label: '½×' },
  { value: 1, label: '1×' },
];

export function RateChoice({ playback, hideLabel }: { playback: Playback; hideLabel?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { rate, setRate } = playback;
  return <Choice hideLabel={hideLabel} ltr label={t('setUp.speed')} options={RATES} value={rate} onChange={setRate} />;
}

interface Props {
  playback: Playback;
  /** The screen's main action, where that is not Play. It takes the place of the speeds. */
  action?: ReactNode;
}

export function PlaybackButtons({ playback, action }: Props): ReactNode {
  const { t } = useTranslation();
  const { playing, toggle, step } = playback;
  const [back, forward] = [() => step(-1), () => step(1)];
  useScreenKeys({ ' ': toggle, ArrowLeft: back, ArrowRight: forward });
  return (
    <Direction ltr style={styles.row}>
      <View style={styles.buttons}>
        <IconButton repeats glyph={StepBack} label={t('player.frameBack')} onPress={back} />
        <IconButton
          kind={action ? 'outlined' : 'primary'}
          glyph={playing ? Pause : Play}
          label={t(playing ? 'stage.pause' : 'player.play')}
          onPress={toggle}
          style={styles.play}
        />
        <IconButton repeats glyph={StepForward} label={t('player.frameForward')} onPress={forward} />
      </View>
      <View style={action ? styles.action : styles.rates}>
        {action ?? <RateChoice hideLabel playback={playback} />}
      </View>
    </Direction>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  buttons: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  play: { flexGrow: 1, minWidth: 56 },
  rates: { flexGrow: 1 },
  action: { flexGrow: 3, maxWidth: '100%', paddingVertical: 6 },
});
