import X from 'lucide-react-native/icons/x';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordButton } from '@/capture/RecordButton';
import type { Recorder } from '@/capture/recorder';
import { Button, type ButtonProps } from '@/ui/Button';

import { PanelRoom } from './ControlPanel';

interface Props {
  recorder: Recorder;
  main: ButtonProps;
  onExit: () => void;
}

const share = (percent: number) => ({ flexGrow: 1, width: `${percent}%` as const });

/** Their widths do not follow their words, so none moves under a finger when Record becomes Stop. */
export function StageButtons({ recorder, main, onExit }: Props): ReactNode {
  const { t } = useTranslation();
  const room = use(PanelRoom);
  const iconOnly = room !== 'oneRow' && room !== 'twoRows';
  const [exit, record, primary] = iconOnly
    ? [styles.icon, styles.icon, styles.rest]
    : (room === 'oneRow' ? [28, 35, 31] : [42, 53, 100]).map(share);
  return (
    <View style={styles.row}>
      <Button glyph={X} label={t('stage.exit')} iconOnly={iconOnly} onPress={onExit} style={exit} />
      <RecordButton recorder={recorder} iconOnly={iconOnly} style={record} />
      <Button kind="primary" {...main} iconOnly={room === 'icons'} style={primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // The icons share a row between them only when the main button has its own.
  icon: { flexGrow: 1 },
  rest: { flexGrow: 100 },
});
