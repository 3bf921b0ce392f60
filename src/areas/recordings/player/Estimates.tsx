import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/i18n/numbers';
import type { Eye } from '@/optics/eye';
import type { Recording } from '@/storage/recordings';
import { Choice } from '@/ui/Choice';
import { Note } from '@/ui/Note';

const ORDER = ['R', 'L', null] as const;

/** A recording's pupil estimates, one at a time: side by side they would invite a comparison that they cannot bear. */
export function Estimates({ estimates }: Pick<Recording, 'estimates'>): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Eye | null>();
  const sorted = ORDER.flatMap((eye) => estimates.find((estimate) => estimate.eye === eye) ?? []);
  const shown = sorted.find(({ eye }) => eye === chosen) ?? sorted.at(0);
  if (!shown) return null;
  const nameOf = (eye: Eye | null) => t(eye ? `reflex.lit.${eye}` : 'estimate.noEye');
  const assumption = t('player.estimateText', { iris: formatNumber(shown.assumedIrisMm, 1) });
  return (
    <>
      {sorted.length > 1 && (
        <Choice
          ltr
          hideLabel
          label={t('estimate.name')}
          options={sorted.map(({ eye }) => ({ value: eye, label: nameOf(eye) }))}
          value={shown.eye}
          onChange={setChosen}
        />
      )}
      <Note
        title={t('estimate.result', { mm: formatNumber(shown.estimateMm, 1, 1) })}
        text={`${nameOf(shown.eye)}\n${assumption}`}
      />
    </>
  );
}
