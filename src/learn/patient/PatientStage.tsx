import Captions from 'lucide-react-native/icons/captions';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useKeys } from '@/device/controls/useKeys';
import { clamp } from '@/optics/geometry';
import { StageFrame, useStageExit } from '@/stage/StageFrame';
import { IconButton } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/useLayout';

import { describeLesions } from '../chooser/describe';
import { Examination } from './Examination';
import { HelpDialog } from './HelpDialog';
import { createPlace, presented } from './place';
import { readSetUp } from './setUp';
import { useChooser } from './useChooser';

/** The examination on the whole screen. Every word can be hidden, so that the room can be asked. */
export function PatientStage(): ReactNode {
  const { t } = useTranslation();
  const exit = useStageExit();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { widthPx, heightPx, textScale, wide, landscape } = useLayout();
  const [place] = useState(() => presented.getState().place ?? createPlace(readSetUp({})));
  const { lesions, face, examiner, help, words } = useStore(place);
  // Upright, the face cannot use the room that the controls would leave.
  const [controls, setControls] = useState(!landscape);
  const [helpOpen, setHelpOpen] = useState(false);
  const chooser = useChooser(place);
  const showWords = (shown: boolean) => place.setState({ words: shown });
  useKeys({ PageUp: () => showWords(false), PageDown: () => showWords(true) });

  const zoom = clamp(Math.min(widthPx / 800, heightPx / 480) / textScale, 1, 2.2);
  const tools = words && controls;
  function flipControls() {
    showWords(true);
    setControls(!tools);
  }
  return (
    <StageFrame>
      <View style={[styles.fill, { marginTop: top, marginBottom: bottom, marginHorizontal: Math.max(left, right) }]}>
        <Examination
          {...{ lesions, face, examiner, help, controls, words, zoom }}
          title={tools ? undefined : describeLesions(lesions)}
          header={chooser.button}
        />
        <View style={styles.bar}>
          <IconButton glyph={X} label={t('stage.exit')} onPress={exit} />
          <View style={styles.fill}>
            {words && wide && (
              <Text variant="caption" tone="muted" centred>
                {t('patient.illustration')}
              </Text>
            )}
          </View>
          <IconButton glyph={MessageSquareText} label={t('patient.help.name')} onPress={() => setHelpOpen(true)} />
          <IconButton
            glyph={words ? CaptionsOff : Captions}
            label={t(words ? 'patient.hideWords' : 'patient.showWords')}
            onPress={() => showWords(!words)}
          />
          <IconButton
            glyph={SlidersHorizontal}
            label={t(tools ? 'model.hideControls' : 'model.showControls')}
            onPress={flipControls}
          />
        </View>
      </View>
      {chooser.dialog}
      {helpOpen && <HelpDialog place={place} onClose={() => setHelpOpen(false)} />}
    </StageFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 2, padding: 2 },
});
