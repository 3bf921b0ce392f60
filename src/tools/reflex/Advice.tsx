import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recorder } from '@/capture/recorder';
import type { Key } from '@/i18n/language';
import { Text } from '@/ui/Text';

import type { Lamp } from './light/source';
import type { ReflexPreset } from './preset';

interface Props {
  recorder: Recorder;
  lamp: Lamp;
  type: ReflexPreset['type'];
}

/** What the examiner should know before a run, with this light and this sequence. */
export function Advice({ recorder, lamp, type }: Props): ReactNode {
  const { t } = useTranslation();
  const noStill = recorder.use(({ phase, camera }) => phase === 'recording' && !camera?.canTakeStill);
  const advice: Key[] = [];
  if (lamp.screenOnly) advice.push('reflex.noTorch');
  if (lamp.source === 'screen') advice.push('reflex.screenNotice');
  else if (type === 'consensual' || type === 'alternating') advice.push('reflex.watchDirectly');
  if (noStill) advice.push('estimate.whileRecording');
  if (advice.length === 0) advice.push('reflex.aim');
  return advice.map((key) => (
    <Text key={key} variant="caption" centred>
      {t(key)}
    </Text>
  ));
}
