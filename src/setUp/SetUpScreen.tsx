import QrCode from 'lucide-react-native/icons/qr-code';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StartBar } from '@/capture/StartBar';
import { speaker } from '@/device/speaker';
import { LinkFaults, ShareSetUp } from '@/presets/presetLink';
import type { Preset } from '@/presets/specs';
import { type PresetStore, usePreset } from '@/presets/usePreset';
import { useUnits } from '@/presets/useUnits';
import { Figures } from '@/stimulus/Figures';
import type { Stimulus } from '@/stimulus/scene';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { IconButton } from '@/ui/Button';
import { GuideButton } from '@/ui/GuideButton';
import { useNavigator } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { Fold } from '@/ui/Section';
import { SplitLayout, useSplit } from '@/ui/SplitLayout';
import { Text } from '@/ui/Text';
import { MARGIN_PX, themedStyles } from '@/ui/theme';
import { useKeyboardOpen, useLayout } from '@/ui/useLayout';

import { LastRun } from './LastRun';
import { LeadInChoice, useLeadIn, withLeadIn } from './leadIn';
import { KeepSetUp, NamedSetUpChoice } from './NamedSetUps';
import { Preview } from './Preview';
import { ScaleNote } from './ScaleNote';

const LEAST_PREVIEW_PX = 100;

interface Props<P extends Preset> {
  stimulus: Stimulus<P>;
  store: PresetStore<P>;
}

/** The set-up of any stimulus: preview, delivered figures, controls and Start. */
export function SetUpScreen<P extends Preset>({ stimulus, store }: Props<P>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigator = useNavigator();
  const layout = useLayout();
  const { heightPx } = layout;
  const { beside } = useSplit(true);
  const geometry = useScreenGeometry('setUp');
  const units = useUnits(geometry);
  const { preset, change, reset } = usePreset(stimulus, store, geometry);
  const leadInS = useLeadIn(geometry);
  const [sharing, setSharing] = useState(false);
  useEffect(() => void speaker.loadVoices(), []);

  const scene = useMemo(
    () => stimulus.scene({ preset: { ...preset, ...stimulus.previewAs }, geometry, seed: 1, inputs: [] }),
    [stimulus, preset, geometry],
  );
  const form = { rules: stimulus, preset, geometry, units, change };

  function start(record: boolean) {
    change({});
    navigator.navigate(`${stimulus.id}Stage`, { preset, record });
  }

  // Where height is short, the controls keep it and the rest scrolls with them or steps aside.
  const typing = useKeyboardOpen() && !beside;
  const largeText = layout.largeText && heightPx < 1000;
  const figures = <Figures figures={stimulus.figures(preset, geometry, units)} />;
  const safety = (
    <Text variant="caption" tone="muted">
      {t('setUp.safety')}
    </Text>
  );

  return (
    <Screen>
      <Header title={t(stimulus.name)}>
        <GuideButton tool={stimulus.id} />
        <IconButton glyph={RotateCcw} label={t('setUp.reset')} onPress={reset} />
        <IconButton glyph={QrCode} label={t('setUp.share')} onPress={() => setSharing(true)} />
      </Header>
      <SplitLayout
        narrowPicture
        // With `display: 'none'` iOS would drop the canvas, and Skia its picture.
        pictureHeightPx={typing ? 0 : Math.max(LEAST_PREVIEW_PX, heightPx * (largeText ? 0.16 : 0.37))}
        picture={
          <View aria-hidden={typing} style={styles.fill}>
            <Preview scene={scene} />
            {!largeText && <View style={styles.figures}>{figures}</View>}
          </View>
        }
      >
        <Column>
          <LinkFaults rules={withLeadIn(stimulus)} geometry={geometry} />
          {largeText && safety}
          {largeText && figures}
          <ScaleNote />
          <NamedSetUpChoice tool={stimulus.id} form={form} />
          <stimulus.Controls form={form} />
          <Fold title={t('setUp.more')}>
            {stimulus.MoreControls && <stimulus.MoreControls form={form} />}
            <LeadInChoice />
          </Fold>
          <KeepSetUp tool={stimulus.id} form={form} />
          <LastRun stimulus={stimulus} />
        </Column>
        <Footer>
          {scene.blank && <Note caution text={t('setUp.sameColours')} />}
          {!scene.fits && <Note caution text={t('setUp.noRoom')} />}
          {!largeText && !typing && safety}
          <StartBar disabled={!scene.fits} onStart={start} />
        </Footer>
      </SplitLayout>
      {sharing && (
        <ShareSetUp
          tool={stimulus.id}
          rules={withLeadIn(stimulus)}
          preset={{ ...preset, leadInS }}
          onClose={() => setSharing(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  figures: { paddingHorizontal: MARGIN_PX, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colours.rule },
}));
