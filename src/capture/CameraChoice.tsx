import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { cameraAccess } from '@/device/camera/cameraAccess';
import type { Facing } from '@/device/camera/cameraTypes';
import { Choice } from '@/ui/Choice';

/** In memory only, since a browser gives its cameras new ids from time to time. */
export const useChosenCameras = create<Partial<Record<Facing, string>>>(() => ({}));

/** Lets a computer with several cameras use any of them. Show it only with permission, and not while recording. */
export function CameraChoice({ facing }: { facing: Facing }): ReactNode {
  const { t } = useTranslation();
  const [cameras, setCameras] = useState<{ id: string; name: string }[]>([]);
  const chosen = useChosenCameras((ids) => ids[facing]);
  useEffect(() => void cameraAccess.listCameras().then(setCameras), []);
  if (cameras.length < 2) return null;
  return (
    <Choice
      label={t('capture.camera')}
      options={[
        { value: undefined, label: t('capture.anyCamera') },
        ...cameras.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={chosen}
      onChange={(id) => useChosenCameras.setState({ [facing]: id })}
    />
  );
}
