import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LockOffer } from '@/lock/LockOffer';
import { LinkFaults, ShareSetUp } from '@/presets/presetLink';
import { usePreset } from '@/presets/usePreset';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { useScale } from '@/storage/calibration';
import { Button, IconButton } from '@/ui/Button';
import { GuideButton } from '@/ui/GuideButton';
import { LiveRegion } from '@/ui/LiveRegion';
import { useNavigator } from '@/ui/navigation';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { SplitLayout } from '@/ui/SplitLayout';
import { Text } from '@/ui/Text';
import { useLayout, useMeasured } from '@/ui/useLayout';

import { layOut } from './chart/layout';
import { ChartControls, EyeChoice } from './ChartControls';
import { ChartStatus } from './ChartStatus';
import { DrawControls } from './draw/DrawControls';
import { PendingDraft } from './draw/PendingDraft';
import { SaveDialog } from './draw/SaveDialog';
import { SketchArea } from './draw/SketchArea';
import { useDraftNews } from './draw/useDraftNews';
import { useSketch } from './draw/useSketch';
import { PrintDialog } from './export/PrintDialog';
import { amslerRules, lookOf, presetStore } from './preset';

const PANEL = { heightPx: 276, calibrateRowPx: 52 };

/** The chart at its true size, with its settings, or with the means to draw on it. */
export function AmslerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { heightPx, textScale } = useLayout();
  const geometry = useScreenGeometry('setUp');
  const { preset, change } = usePreset(amslerRules, presetStore, geometry);
  const [area, onLayout] = useMeasured();
  const scale = useScale();
  const [drawing, setDrawing] = useState(false);
  const sketch = useSketch(preset, layOut(area ?? geometry, preset.whole, scale), drawing);
  const { layout, session, draft, pending, withheld, history } = sketch;
  const { eye } = preset;
  const chart = { strokes: [], ...draft, ...lookOf(preset), shown: session.shown };

  const [dialog, setDialog] = useState<'save' | 'print' | 'link' | null>(null);
  const [savedEye, setSavedEye] = useState<string | null>(null);
  const close = () => setDialog(null);
  if (dialog === 'save' && pending) close();
  const asking = drawing && pending;
  const justSaved = savedEye === eye && !history.draft && history.undo.length === 0;
  const news = [...(justSaved ? [t('amsler.saved')] : []), ...useDraftNews(sketch, drawing)];
  const form = { rules: amslerRules, preset, change };

  function show() {
    change({});
    navigator.navigate('amslerStage', { preset });
  }

  // The panel's size is fixed, so that nothing it says can move the chart under a finger.
  const wantedPx = PANEL.heightPx + (scale.calibrated || scale.projector ? 0 : PANEL.calibrateRowPx);
  const controlsHeightPx = Math.min(Math.max(wantedPx * textScale, heightPx * 0.3), heightPx / 2);
  const header = (
    <Header title={t('amsler.name')}>
      <GuideButton tool="amsler" />
      <IconButton glyph={Printer} label={t('amsler.print.action')} onPress={() => setDialog('print')} />
      <IconButton glyph={QrCode} label={t('setUp.share')} onPress={() => setDialog('link')} />
    </Header>
  );
  const main = drawing
    ? { label: t('common.save'), disabled: pending !== null, onPress: () => setDialog('save') }
    : { label: t('amsler.show'), onPress: show };

  return (
    <Screen>
      <SplitLayout
        header={header}
        controlsHeightPx={controlsHeightPx}
        picture={
          <View style={styles.fill} onLayout={onLayout}>
            {area && <SketchArea sketch={sketch} drawing={drawing && !pending} />}
          </View>
        }
      >
        <Column>
          <LinkFaults rules={amslerRules} geometry={geometry} />
          {!asking && (
            <ChartStatus {...{ layout, geometry }} pattern={preset.pattern} brief={drawing && news.length > 0} />
          )}
          <LiveRegion text={news.join(' ')}>
            {news.map((sentence) => (
              <Text key={sentence} variant="caption" tone="accent">
                {sentence}
              </Text>
            ))}
          </LiveRegion>
          {savedEye && <LockOffer />}
          <EyeChoice form={form} />
          {!drawing && <ChartControls form={form} />}
          {asking && (
            <PendingDraft
              key={eye}
              {...{ eye, withheld }}
              draft={pending}
              onLook={change}
              onSaved={() => setSavedEye(eye)}
            />
          )}
          {drawing && !pending && <DrawControls sketch={sketch} />}
        </Column>
        <Footer>
          <View style={styles.actions}>
            <Button
              label={t(drawing ? 'common.done' : 'amsler.draw.action')}
              onPress={() => setDrawing(!drawing)}
              style={styles.action}
            />
            <Button
              label={t('recordings.compare')}
              onPress={() => navigator.navigate('recordings', { compare: 'amsler' })}
              style={styles.action}
            />
            <Button kind="primary" {...main} style={styles.action} />
          </View>
        </Footer>
      </SplitLayout>
      {dialog === 'save' && (
        <SaveDialog
          eye={eye}
          chart={chart}
          onClose={close}
          onSaved={() => {
            setSavedEye(eye);
            close();
          }}
        />
      )}
      {dialog === 'print' && (
        <PrintDialog blank={lookOf(preset)} drawn={draft && { ...draft, eye, label: null }} onClose={close} />
      )}
      {dialog === 'link' && <ShareSetUp tool="amsler" rules={amslerRules} preset={preset} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
