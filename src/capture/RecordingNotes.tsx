import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/i18n/numbers';
import { loadRecordings } from '@/storage/recordingsRecovery';
import { Button } from '@/ui/Button';
import { Note } from '@/ui/Note';

import { CameraRefused } from './CameraRefused';
import { isFilming, type Recorder } from './recorder';
import { LOW_SPACE_MB } from './space';

export function LowSpaceNote({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Note caution text={t('capture.lowSpace', { megabytes: formatNumber(LOW_SPACE_MB) })}>
      {children}
    </Note>
  );
}

/** Whether `RecordingNotes` has a caution, for which controls that fade should stay. */
export const useRecordingCaution = (recorder: Recorder): boolean =>
  recorder.use(({ trouble, lowSpace }) => trouble !== null || lowSpace);

/** What the examiner should know about the recording, if anything. */
export function RecordingNotes({ recorder, onRetry }: { recorder: Recorder; onRetry?: () => void }): ReactNode {
  const { t } = useTranslation();
  const state = recorder.use();
  const { trouble, lowSpace, silent, askLabel, cameraFailed } = state;
  const clear = () => recorder.use.setState({ trouble: null, lowSpace: false, cameraFailed: false });
  const dismiss = <Button kind="quiet" label={t('common.dismiss')} onPress={clear} />;

  if (state.phase === 'asking') return <CameraRefused state="asking" onRetry={clear} />;
  if (trouble === 'denied' || trouble === 'unavailable') {
    return (
      <CameraRefused state={trouble} onRetry={onRetry ?? (() => void recorder.start())}>
        {dismiss}
      </CameraRefused>
    );
  }
  if (trouble) {
    // The dialog that asks for the label says it.
    if (askLabel) return null;
    return (
      <Note caution text={t(`capture.${trouble}`)}>
        {trouble === 'notListed' && <Button label={t('common.retry')} onPress={() => loadRecordings().then(clear)} />}
        {dismiss}
      </Note>
    );
  }
  if (cameraFailed) return <CameraRefused state="unavailable" onRetry={clear} />;
  return (
    <>
      {lowSpace && <LowSpaceNote>{dismiss}</LowSpaceNote>}
      {silent && isFilming(state) && <Note text={t('capture.silent')} />}
    </>
  );
}
