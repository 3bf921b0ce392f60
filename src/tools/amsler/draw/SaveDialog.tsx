import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Details, DetailsDialog } from '@/ui/DetailsDialog';

import { type AmslerPreset, lookOf } from '../preset';
import { saveChart } from '../saved/charts';
import { type Draft, dropDraft } from './drafts';

interface Props {
  preset: AmslerPreset;
  draft: Draft;
  onSaved: () => void;
  onClose: () => void;
}

/** Saves a draft on the chart that is on screen. Its title names the eye, as a last check before it is filed. */
export function SaveDialog({ preset, draft, onSaved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  async function save(details: Details) {
    await saveChart(preset.eye, { ...draft, ...lookOf(preset) }, details);
    dropDraft(preset.eye);
    onSaved();
  }
  return (
    <DetailsDialog
      title={t(`amsler.saveFor.${preset.eye}`)}
      initial={{ label: null, createdAt: draft.createdAt }}
      onSave={save}
      onClose={onClose}
    />
  );
}
