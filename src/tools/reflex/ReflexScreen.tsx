import { useIsFocused } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import QrCode from 'lucide-react-native/icons/qr-code';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraChoice } from '@/capture/CameraChoice';
import { RecordingKeeper } from '@/capture/RecordingKeeper';
import { createStageLog } from '@/capture/stageLog';
import { useCameraAccess } from '@/capture/useCameraAccess';
import { useRecording } from '@/capture/useRecording';
import { useKeys } from '@/device/controls/useKeys';
import { KeepAwake } from '@/device/screen/KeepAwake';
import { LinkFaults, ShareSetUp } from '@/presets/presetLink';
import { createPresetStore, usePreset } from '@/presets/usePreset';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { Button, IconButton } from '@/ui/Button';
import { GuideButton } from '@/ui/GuideButton';
import { Header, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { FixedScheme } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { Advice } from './Advice';
import { CameraActions } from './CameraActions';
import { Flash } from './light/Flash';
import { SequenceTrace } from './light/SequenceTrace';
import { useLamp } from './light/source';
import { useLight } from './light/useLight';
import { Panes } from './Panes';
import { reflexRules } from './preset';
import { phasesOf } from './sequence';
import { SequencePicker } from './SequencePicker';
import { SettingsDialog } from './SettingsDialog';
import { Viewfinder } from './Viewfinder';

export const presetStore = createPresetStore('reflex', reflexRules);

const TEST_LIGHT_S = 1;

export function ReflexScreen(): ReactNode {
  const { t } = useTranslation();
  const geometry = useScreenGeometry('stage');
  const focused = useIsFocused();
  const { bottom } = useSafeAreaInsets();
  const { largeText } = useLayout();
  const { preset, change, reset } = usePreset(reflexRules, presetStore, geometry);
  const planned = useMemo(() => phasesOf(preset), [preset]);
  const [dialog, setDialog] = useState<'settings' | 'share' | null>(null);

  const [log] = useState(createStageLog);
  const recorder = useRecording({ tool: 'reflex', log, facing: 'back' });
  const access = useCameraAccess();
  const lamp = useLamp(recorder, access.state);
  const light = useLight(log, geometry);
  const { programme, stop } = light;
  const running = programme?.kind === 'sequence';
  const flashing = programme !== null && lamp.source === 'screen';

  // A light that has lost its lamp or its screen must not come back by itself.
  const interrupt = useEffectEvent(stop);
  useLayoutEffect(() => interrupt(), [focused, lamp.ready, lamp.source]);

  /** The controls describe the sequence that is playing, so touching them ends it. */
  function stopped(action: () => void) {
    if (programme?.kind !== 'steady') stop();
    action();
  }
  function run() {
    if (!lamp.ready) return;
    change({});
    light.run(preset);
  }
  useKeys(focused ? { ' ': running ? stop : run, Escape: stop } : {});

  const main = (
    <Button
      kind="primary"
      {...(running || flashing
        ? { glyph: Square, label: t('reflex.stop'), onPress: stop }
        : { glyph: Play, label: t('reflex.run'), onPress: run, disabled: !lamp.ready })}
      style={styles.main}
    />
  );
  const safety = (
    <Text variant="caption" tone="muted">
      {t('setUp.safety')}
    </Text>
  );
  const advice = access.state === 'granted' && <Advice recorder={recorder} lamp={lamp} type={preset.type} />;
  const trace = <SequenceTrace phases={programme?.phases ?? planned} clock={programme?.clock} />;
  const footer = (
    <>
      {!largeText && safety}
      {main}
    </>
  );
  const controls = (
    <>
      <LinkFaults rules={reflexRules} geometry={geometry} />
      {largeText && safety}
      {largeText && trace}
      <SequencePicker
        preset={preset}
        change={(changed) => stopped(() => change(changed))}
        onAdjust={() => stopped(() => setDialog('settings'))}
      />
      {access.state === 'granted' && <CameraActions {...{ recorder, lamp, light }} />}
      {largeText && advice}
    </>
  );

  // The camera stays under a flash, since it may be recording. The controls go, so that no key or reader finds them.
  return (
    <FixedScheme value="dark">
      <Screen>
        {!flashing && (
          <Header title={t('reflex.name')}>
            <GuideButton tool="reflex" />
            <IconButton glyph={RotateCcw} label={t('setUp.reset')} onPress={() => stopped(reset)} />
            <IconButton glyph={QrCode} label={t('setUp.share')} onPress={() => stopped(() => setDialog('share'))} />
          </Header>
        )}
        <View aria-hidden={flashing} style={styles.fill}>
          <Panes
            picture={<Viewfinder {...{ access, recorder, lamp, light }} advice={!largeText && advice} />}
            caption={!flashing && !largeText && trace}
            footer={!flashing && footer}
          >
            {!flashing && controls}
          </Panes>
        </View>
        {flashing && (
          <Flash light={light} bottomInsetPx={bottom}>
            {main}
          </Flash>
        )}
        {programme && <KeepAwake />}
        {dialog === 'settings' && !flashing && (
          <SettingsDialog
            {...{ preset, change, lamp }}
            onTest={() => light.shine(TEST_LIGHT_S)}
            onClose={() => setDialog(null)}
          >
            {access.state === 'granted' && recorder.use.getState().phase === 'idle' && <CameraChoice facing="back" />}
          </SettingsDialog>
        )}
        {dialog === 'share' && (
          <ShareSetUp tool="reflex" rules={reflexRules} preset={preset} onClose={() => setDialog(null)} />
        )}
        <RecordingKeeper recorder={recorder} />
      </Screen>
    </FixedScheme>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, main: { minHeight: 56 } });
