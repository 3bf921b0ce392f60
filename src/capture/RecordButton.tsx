import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/ui/Button';

import type { Recorder } from './recorder';

const LABELS = {
  idle: 'capture.record',
  asking: 'capture.starting',
  starting: 'capture.starting',
  recording: 'capture.stop',
  saving: 'capture.saving',
} as const;

/** Record, then Stop. It takes no press just after either, so the second half of a double tap does nothing. */
export function RecordButton({
  recorder,
  disabled,
  ...look
}: { recorder: Recorder } & Pick<ButtonProps, 'style' | 'disabled' | 'iconOnly'>): ReactNode {
  const { t } = useTranslation();
  const phase = recorder.use((state) => state.phase);
  const askLabel = recorder.use((state) => state.askLabel);
  const recording = phase === 'recording';
  return (
    <Button
      glyph={recording || phase === 'saving' ? Square : CircleDot}
      label={t(LABELS[phase])}
      disabled={!recording && (disabled || askLabel || phase !== 'idle')}
      onPress={recording ? recorder.stop : () => void recorder.start()}
      {...look}
    />
  );
}
