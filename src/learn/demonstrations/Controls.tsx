import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EYES } from '@/optics/eye';

import { IconButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';

import { DEMO_IDS, DEMOS, SIDE_WORDS } from './demo';
import type { DemoPlayback } from './useDemoPlayback';
import type { TorchPlace } from './useTorch';

interface Props {
  player: DemoPlayback;
}

export function DemoChoice({ player }: Props): ReactNode {
  const { t } = useTranslation();
  const options = DEMO_IDS.map((value) => ({ value, label: t(DEMOS[value].name) }));
  return (
    <Choice label={t('model.examination')} hideLabel options={options} value={player.id} onChange={player.choose} />
  );
}

/** Buttons for what dragging the torch does. */
export function TorchChoice({ player: { torch } }: Props): ReactNode {
  const { t } = useTranslation();
  if (!torch) return null;
  const options: { value: TorchPlace | null; label: string }[] = [
    { value: 'sequence', label: t('model.sequence') },
    ...EYES.map((value) => ({ value, label: t(`model.eye.${SIDE_WORDS[value]}`) })),
    { value: 'off', label: t('model.off') },
  ];
  const put = (place: TorchPlace | null) => place && torch.put(place);
  return <Choice ltr label={t('model.torch')} hideLabel options={options} value={torch.place} onChange={put} />;
}

/** Pause, speed and steps, for a row. */
export function DemoButtons({ player }: Props): ReactNode {
  const { t } = useTranslation();
  const { playing, toggle, rate, setRate, step, demo } = player;
  const rates = [
    { value: 1, label: t('model.fullSpeed') },
    { value: 0.25, label: t('model.quarterSpeed') },
  ];
  return (
    <>
      <IconButton
        kind="outlined"
        glyph={playing ? Pause : Play}
        label={t(playing ? 'stage.pause' : 'model.play')}
        onPress={toggle}
      />
      <Choice label={t('setUp.speed')} hideLabel options={rates} value={rate} onChange={setRate} />
      {demo.stepS !== undefined && (
        <>
          <IconButton
            kind="outlined"
            repeats
            glyph={ChevronLeft}
            mirrors
            label={t('stage.input.previous')}
            onPress={() => step(-1)}
          />
          <IconButton
            kind="outlined"
            repeats
            glyph={ChevronRight}
            mirrors
            label={t('stage.input.next')}
            onPress={() => step(1)}
          />
        </>
      )}
    </>
  );
}
