import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StageFrame, useStageExit } from '@/stage/StageFrame';
import { IconButton } from '@/ui/Button';
import { useParams } from '@/ui/navigation';
import { Text } from '@/ui/Text';
import { TOUCH_PX } from '@/ui/theme';
import { useLayout, useMeasured } from '@/ui/useLayout';

import { DemoChoice, TorchChoice, DemoButtons } from './Controls';
import { DemoView } from './DemoView';
import { useDemoPlayback } from './useDemoPlayback';

/** The model eyes on the whole screen. The controls can be put away, and are at first where height is short. */
export function PresentationScreen(): ReactNode {
  const { t } = useTranslation();
  const exit = useStageExit();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { wide, cramped, heightPx, textScale } = useLayout();
  const player = useDemoPlayback(useParams<'modelStage'>());
  const [size, onLayout] = useMeasured();
  const [wanted, setWanted] = useState<boolean | null>(null);
  const controls = wanted ?? heightPx > 500 * textScale;
  return (
    <StageFrame>
      <View style={[styles.fill, { marginTop: top, marginBottom: bottom, marginHorizontal: Math.max(left, right) }]}>
        <View style={styles.fill} onLayout={onLayout}>
          <ScrollView contentContainerStyle={styles.centred}>
            {size && <DemoView player={player} size={size} />}
          </ScrollView>
        </View>
        {controls && (
          <View style={[styles.bar, wide && styles.betweenCorners]}>
            <DemoButtons player={player} />
            <View style={styles.choice}>
              <DemoChoice player={player} />
            </View>
            <View style={styles.choice}>
              <TorchChoice player={player} />
            </View>
          </View>
        )}
        <Text
          variant="caption"
          tone="muted"
          centred
          style={cramped ? styles.aboveCorners : [styles.betweenCorners, !wide && styles.tall]}
        >
          {t(player.lesions.length === 0 ? 'learn.disclaimer' : 'patient.illustration')}
        </Text>
        <IconButton glyph={X} label={t('stage.exit')} onPress={exit} style={styles.exit} />
        <IconButton
          glyph={SlidersHorizontal}
          label={t(controls ? 'model.hideControls' : 'model.showControls')}
          onPress={() => setWanted(!controls)}
          style={styles.toggle}
        />
      </View>
    </StageFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: 'center' },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingHorizontal: 16,
  },
  choice: { maxWidth: '100%' },
  betweenCorners: { paddingHorizontal: TOUCH_PX + 4, marginBottom: 2 },
  aboveCorners: { paddingHorizontal: 8, marginBottom: TOUCH_PX },
  tall: { minHeight: TOUCH_PX },
  exit: { position: 'absolute', start: 2, bottom: 2 },
  toggle: { position: 'absolute', end: 2, bottom: 2 },
});
