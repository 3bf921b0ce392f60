import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cameraAccess } from '@/device/camera/cameraAccess';
import type { Permission } from '@/device/camera/cameraTypes';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Note } from '@/ui/Note';
import { Text } from '@/ui/Text';

interface Props {
  state: Permission | 'asking';
  onRetry: () => void;
  /** Further buttons. */
  children?: ReactNode;
}

/** Says why there is no camera and what to do about it. It shows nothing while there may yet be one. */
export function CameraRefused({ state, onRetry, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [explaining, setExplaining] = useState(false);
  if (state === 'asking' || state === 'granted') return null;
  const { openSettings } = cameraAccess;
  const close = () => setExplaining(false);
  return (
    <>
      <Note caution title={t(`capture.${state}.title`)} text={t(`capture.${state}.text`)}>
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
