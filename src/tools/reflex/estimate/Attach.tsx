import Check from 'lucide-react-native/icons/check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { newId } from '@/device/ids';
import { formatDate, formatTime } from '@/i18n/dates';
import { shortLabel } from '@/i18n/labels';
import { useLockOn } from '@/lock/lock';
import { type Eye, EYES } from '@/optics/eye';
import { type Recording, recordings } from '@/storage/recordings';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Dialog } from '@/ui/Dialog';
import { Note } from '@/ui/Note';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/useAttempt';

import { ASSUMED_IRIS_MM } from '../detector/estimate';
import { outlineOf } from './circles';
import type { Fit, Result } from './useFit';

interface Offer {
  recording: Recording;
  result: Result;
}

async function storeEstimate(recordingId: string, eye: Eye, { iris, pupil, mm }: Result): Promise<void> {
  const estimate = {
    id: newId(),
    recordingId,
    eye,
    irisPx: 2 * iris.r,
    pupilPx: 2 * pupil.r,
    assumedIrisMm: ASSUMED_IRIS_MM,
    estimateMm: mm,
    outline: outlineOf(pupil),
    createdAt: new Date().toISOString(),
  };
  const updated = await recordings.update(recordingId, ({ estimates }) => ({
    estimates: [...estimates.filter((other) => other.eye !== eye), estimate],
  }));
  if (!updated) throw new Error('The recording has been deleted.');
}

/** Names the recording, which may be the last person's, and asks for the eye. It never shows an earlier figure. */
function AttachDialog({ recording, result, onClose }: Offer & { onClose: (attached: boolean) => void }): ReactNode {
  const { t } = useTranslation();
  const locked = useLockOn();
  const { busy, failed, run } = useAttempt();
  const [eye, setEye] = useState<Eye>();
  const { id, label, createdAt, estimates } = recording;
  const earlier = estimates.find((estimate) => estimate.eye === eye);
  const cancel = () => onClose(false);
  const attach = () => run(() => storeEstimate(id, eye!, result).then(() => onClose(true)));
  return (
    <Dialog
      title={t('estimate.attach')}
      onClose={cancel}
      actions={
        <>
          <Button label={t('common.cancel')} onPress={cancel} />
          <Button
            kind="primary"
            label={t(earlier ? 'estimate.replace' : 'estimate.confirm')}
            disabled={!eye || busy}
            onPress={attach}
          />
        </>
      }
    >
      <View>
        <Text variant="heading">
          {!label ? t('estimate.unnamed') : locked ? t('estimate.nameHidden') : shortLabel(label)}
        </Text>
        <Text tone="muted">
          {t('estimate.recordedAt', { date: formatDate(createdAt), time: formatTime(createdAt) })}
        </Text>
      </View>
      <Choice
        ltr
        label={t('estimate.whichEye')}
        options={EYES.map((value) => ({ value, label: t(`reflex.lit.${value}`) }))}
        value={eye}
        onChange={setEye}
      />
      {earlier && <Note caution text={t('estimate.taken', { time: formatTime(earlier.createdAt) })} />}
      {failed && <Note caution text={t('estimate.attachFailed')} />}
    </Dialog>
  );
}

/** Stores the estimate with a recording, which keeps one for each eye. Nothing else ever stores one. */
export function Attach({ recordingId, fit }: { recordingId: string; fit: Fit }): ReactNode {
  const { t } = useTranslation();
  const { busy, failed, run } = useAttempt();
  const [offer, setOffer] = useState<Offer | null>(null);
  const [attachedMm, setAttachedMm] = useState<number | null>(null);
  const attached = fit.result?.mm === attachedMm;

  async function open() {
    const result = fit.latestResult();
    const recording = await recordings.get(recordingId);
    if (!recording) throw new Error('The recording has been deleted.');
    if (result) setOffer({ recording, result });
  }

  return (
    <>
      {failed && <Note caution text={t('estimate.attachFailed')} />}
      <Button
        glyph={attached ? Check : Paperclip}
        label={t(attached ? 'estimate.attached' : 'estimate.attach')}
        disabled={!fit.result || attached || busy}
        onPress={() => run(open)}
      />
      {offer && (
        <AttachDialog
          {...offer}
          onClose={(done) => {
            if (done) setAttachedMm(offer.result.mm);
            setOffer(null);
          }}
        />
      )}
    </>
  );
}
