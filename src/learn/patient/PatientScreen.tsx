import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import ImageDown from 'lucide-react-native/icons/image-down';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Presentation from 'lucide-react-native/icons/presentation';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { useNavigator, useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';
import { Header, Screen } from '@/ui/Screen';
import { useAttempt } from '@/ui/useAttempt';

import { Examination } from './Examination';
import { HelpDialog } from './HelpDialog';
import { createPlace, presented } from './place';
import { readSetUp, writeSetUp } from './setUp';
import { exportPicture } from './slides';
import { useChooser } from './useChooser';
import type { Running } from './useExamination';

/** The examination of a patient whom the user chooses. Its address follows the choice. */
export function PatientScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const params = useParams<'patient'>();
  const [linked] = useState(() => readSetUp(params));
  const [refused, setRefused] = useState(linked.refused);
  const [place] = useState(() => createPlace(linked));
  const { lesions, face, examiner, help } = useStore(place);
  const [helpOpen, setHelpOpen] = useState(false);
  const chooser = useChooser(place);
  const running = useRef<Running>(null);
  const sharing = useAttempt();

  useEffect(
    () =>
      place.subscribe((now, before) => {
        if (now.lesions === before.lesions && now.face === before.face) return;
        navigator.setParams(writeSetUp(now));
        setRefused([]);
      }),
    [place, navigator],
  );

  function present() {
    presented.setState({ place });
    navigator.navigate('patientStage');
  }

  function exportNow() {
    const { pose, held } = running.current!;
    sharing.run(() => exportPicture({ lesions, face }, pose.get(), held.get()));
  }

  const header = (
    <>
      <Header title={t('patient.name')}>
        <IconButton glyph={MessageSquareText} label={t('patient.help.name')} onPress={() => setHelpOpen(true)} />
        <IconButton
          glyph={Grid3x3}
          label={t('patient.sheet')}
          onPress={() => navigator.navigate('patientSheet', writeSetUp({ lesions, face }))}
        />
        <IconButton glyph={Presentation} label={t('model.present')} onPress={present} />
      </Header>
      {refused.length > 0 && (
        <Note caution text={t('link.refused', { names: refused.join(', ') })}>
          <Button label={t('common.dismiss')} onPress={() => setRefused([])} />
        </Note>
      )}
      {chooser.button}
    </>
  );
  const stimuli = (
    <Row
      label={t('patient.kitStimuli')}
      detail={t('patient.kitStimuliDetail')}
      onPress={() => navigator.navigate('model', writeSetUp({ lesions, face }))}
    />
  );
  return (
    <Screen>
      <Examination ref={running} {...{ lesions, face, examiner, help, header, stimuli }} />
      {chooser.dialog}
      {helpOpen && (
        <HelpDialog place={place} onClose={() => setHelpOpen(false)}>
          <Row label={t('patient.export')} trailing={<Icon glyph={ImageDown} />} onPress={exportNow} />
          {sharing.failed && <Note caution text={t(sharing.cause ?? 'patient.exportFailed')} />}
        </HelpDialog>
      )}
    </Screen>
  );
}
