import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordButton } from '@/capture/RecordButton';
import type { Recorder } from '@/capture/recorder';
import { Button, type ButtonProps } from '@/ui/Button';
import { useLayout } from '@/ui/useLayout';

interface Props {
  recorder: Recorder;
  main: ButtonProps;
  onExit: () => void;
}

/** Their widths do not follow their words, or the second half of a double tap on Record would land on another. */
export function StageButtons({ recorder, main, onExit }: Props): ReactNode {
  const { t } = useTranslation();
  const { wide, textScale } = useLayout();
  const [exit, record, primary] = textScale > 1.3 ? [100, 100, 100] : wide ? [28, 35, 31] : [42, 53, 100];
  const share = (percent: number) => ({ flexGrow: 1, width: `${percent}%` as const });
  return (
    <View style={styles.row}>
      <Button glyph={X} label={t('stage.exit')} onPress={onExit} style={share(exit)} />
      <RecordButton recorder={recorder} style={share(record)} />
      <Button kind="primary" {...main} style={share(primary)} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
