import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { Unanswered } from '@/capture/CameraRefused';
import { Button } from '@/ui/Button';

/** Lessons may flash the screen for as long as the camera's prompt stays unanswered. It is asked once a visit. */
export const useScreenMeanwhile = create<boolean>(() => false);

/** The user may be reading the prompt, so a lesson does not flash the screen at them unasked. */
export function ScreenOffer({ onAccept }: { onAccept?: () => void }): ReactNode {
  const { t } = useTranslation();
  function accept() {
    useScreenMeanwhile.setState(true);
    onAccept?.();
  }
  return (
    <Unanswered>
      <Button label={t('reflex.useScreen')} onPress={accept} />
    </Unanswered>
  );
}
