import Check from 'lucide-react-native/icons/check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { newId } from '@/device/ids';
import { recordings } from '@/storage/recordings';
import { Button } from '@/ui/Button';
import { Note } from '@/ui/Note';
import { useAttempt } from '@/ui/useAttempt';

import { ASSUMED_IRIS_MM } from '../detector/estimate';
import { outlineOf } from './circles';
import type { Fit } from './useFit';

/** Stores the estimate with a recording, in place of any that it had. Nothing else ever stores one. */
export function Attach({ recordingId, fit }: { recordingId: string; fit: Fit }): ReactNode {
  const { t } = useTranslation();
  const { busy, failed, run } = useAttempt();
  const [attachedMm, setAttachedMm] = useState<number | null>(null);
  const attached = fit.result?.mm === attachedMm;

  async function attach() {
    const result = fit.latestResult();
    if (!result) return;
    const { iris, pupil, mm } = result;
    const updated = await recordings.update(recordingId, {
      estimates: [
        {
          eye: null,
          id: newId(),
          recordingId,
          irisPx: 2 * iris.r,
          pupilPx: 2 * pupil.r,
          assumedIrisMm: ASSUMED_IRIS_MM,
          estimateMm: mm,
          outline: outlineOf(pupil),
          createdAt: new Date().toISOString(),
        },
      ],
    });
    if (!updated) throw new Error('The recording has been deleted.');
    setAttachedMm(mm);
  }

  return (
    <>
      {failed && <Note caution text={t('estimate.attachFailed')} />}
      <Button
        glyph={attached ? Check : Paperclip}
        label={t(attached ? 'estimate.attached' : 'estimate.attach')}
        disabled={!fit.result || attached || busy}
        onPress={() => run(attach)}
      />
    </>
  );
}
