import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CameraRefused } from '@/capture/CameraRefused';
import { Elapsed } from '@/capture/Elapsed';
import type { Recorder } from '@/capture/recorder';
import type { useCameraAccess } from '@/capture/useCameraAccess';
import { Note } from '@/ui/Note';
import { Column } from '@/ui/Screen';
import { MARGIN_PX, themedStyles } from '@/ui/theme';

import { Cue } from './light/Cue';
import type { Lamp } from './light/source';
import { TorchPreview } from './light/TorchPreview';
import type { LightRun } from './light/useLight';
import { Magnifier } from './Magnifier';

interface Props {
  access: ReturnType<typeof useCameraAccess>;
  recorder: Recorder;
  lamp: Lamp;
  light: LightRun;
  advice: ReactNode;
}

/** The magnifier with the cue and any advice over it, or else why there is no camera. */
export function Viewfinder({ access, recorder, lamp, light, advice }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  if (access.state === 'asking') return null;
  if (access.state !== 'granted') {
    return (
      <Column>
        <CameraRefused state={access.state} onRetry={access.ask} />
        <Note title={t('reflex.noTorch')} text={t('reflex.screenNotice')} />
      </Column>
    );
  }

  return (
    <Magnifier preview={(zoom) => <TorchPreview {...{ recorder, lamp, light, zoom }} />}>
      <View style={[StyleSheet.absoluteFill, styles.over]}>
        {advice && light.programme?.kind !== 'sequence' && <View style={styles.advice}>{advice}</View>}
        <View style={styles.elapsed}>
          <Elapsed recorder={recorder} />
        </View>
        {(lamp.source === 'torch' || !light.programme) && <Cue cue={light.cue} />}
      </View>
    </Magnifier>
  );
}

const useStyles = themedStyles((colours) => ({
  over: { paddingBottom: 10, pointerEvents: 'none' },
  advice: { paddingHorizontal: MARGIN_PX, paddingVertical: 6, backgroundColor: `${colours.paper}CC` },
  elapsed: { flex: 1, alignItems: 'flex-end', paddingHorizontal: 8, paddingTop: 8 },
}));
