import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Eye } from '@/optics/eye';
import { type Details, DetailsDialog } from '@/ui/DetailsDialog';
import { Text } from '@/ui/Text';

import type { Marked } from '../chart/shapes';
import { chartNameOf } from '../export/captions';
import { saveChart } from '../saved/charts';
import { dropDraft } from './drafts';

interface Props {
  eye: Eye;
  /** One with no strokes has no date yet. */
  chart: Marked & { createdAt?: string };
  onSaved: () => void;
  onClose: () => void;
}

/** It names the eye and the chart, as a last check before the drawing is filed. */
export function SaveDialog({ eye, chart, onSaved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [createdAt] = useState(() => chart.createdAt ?? new Date().toISOString());
  async function save(details: Details) {
    await saveChart(eye, chart, details);
    dropDraft(eye, chart);
    onSaved();
  }
  return (
    <DetailsDialog
      title={t(`amsler.saveFor.${eye}`)}
      initial={{ label: null, createdAt }}
      onSave={save}
      onClose={onClose}
    >
      <Text tone="muted">{chartNameOf(chart)}</Text>
    </DetailsDialog>
  );
}
