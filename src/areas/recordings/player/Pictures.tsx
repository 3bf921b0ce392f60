import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/optics/geometry';
import { Direction } from '@/ui/Direction';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useMeasured } from '@/ui/useLayout';

interface Props {
  video: ReactNode;
  replay: ReactNode;
  /** The shape of the screen that was recorded on, which is how the video lies too. Null if that is not known. */
  shape: Size | null;
  /** What was said or done at this moment. */
  cue: string;
}

/** The video and the replay, side by side or one above the other, whichever leaves the video larger. */
export function Pictures({ video, replay, shape, cue }: Props): ReactNode {
  const { t } = useTranslation();
  const [room, onLayout] = useMeasured();
  const stacked = room && shape && room.widthPx / room.heightPx < shape.widthPx / shape.heightPx;
  return (
    <View style={styles.fill}>
      <Direction ltr style={[styles.panes, !stacked && styles.beside]} onLayout={onLayout}>
        <View style={styles.video}>{video}</View>
        {replay ? <View style={styles.replay}>{replay}</View> : null}
      </Direction>
      {shape && (
        <>
          <Direction ltr style={styles.sides}>
            <Icon glyph={ArrowLeft} tone="muted" size={14} />
            <Text variant="caption" tone="muted" style={styles.fill}>
              {t('player.theirRight')}
            </Text>
            <Text variant="caption" tone="muted" style={styles.shrink}>
              {t('player.theirLeft')}
            </Text>
            <Icon glyph={ArrowRight} tone="muted" size={14} />
          </Direction>
          <Text testID="cue" variant="heading" centred style={styles.cue}>
            {cue || ' '}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  panes: { flex: 1, gap: 2 },
  beside: { flexDirection: 'row' },
  video: { flex: 5 },
  replay: { flex: 3 },
  sides: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 8, paddingTop: 4 },
  cue: { paddingHorizontal: 8, paddingBottom: 4 },
});
