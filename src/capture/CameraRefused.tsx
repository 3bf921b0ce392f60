import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cameraAccess } from '@/device/camera/cameraAccess';
import { useSplitViewStopsCamera } from '@/device/camera/splitView';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Note } from '@/ui/Note';
import { Text } from '@/ui/Text';

import { type Access, useUnanswered } from './useCameraAccess';

interface Props {
  state: Access;
  onRetry: () => void;
  /** Further buttons. */
  children?: ReactNode;
}

export function Unanswered({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Note title={t('capture.unanswered.title')} text={t('capture.unanswered.text')}>
      {children}
    </Note>
  );
}

/** Says why there is no camera and what to do about it. It shows nothing while one is about to open. */
export function CameraRefused({ state, onRetry, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [explaining, setExplaining] = useState(false);
  const splitView = useSplitViewStopsCamera() && state === 'unavailable';
  if (useUnanswered(state === 'asking') || state === 'unanswered') return <Unanswered />;
  if (state === 'asking' || state === 'granted') return null;
  const { openSettings } = cameraAccess;
  const close = () => setExplaining(false);
  return (
    <>
      <Note
        caution
        title={t(`capture.${state}.title`)}
        text={t(splitView ? 'capture.splitView' : `capture.${state}.text`)}
      >
        {state === 'denied' && (
          <Button
            label={t(openSettings ? 'capture.openSettings' : 'capture.browserSettings')}
            onPress={openSettings ?? (() => setExplaining(true))}
          />
        )}
        <Button label={t('common.retry')} onPress={onRetry} />
        {children}
      </Note>
      {explaining && (
        <Dialog
          title={t('capture.browserSettings')}
          onClose={close}
          actions={<Button label={t('common.close')} onPress={close} />}
        >
          <Text>{t('capture.browserSteps')}</Text>
        </Dialog>
      )}
    </>
  );
}
