import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { OTHER_EYE } from '@/optics/eye';

import { holds } from '../chart/layout';
import { whenOf } from '../export/captions';
import { type Draft, useDrafts } from './drafts';
import type { Sketch } from './useSketch';

export const describeDraft = (draft: Draft): string =>
  translate('amsler.draft.unsaved', { date: whenOf(draft), chart: translate(`amsler.pattern.${draft.pattern}`) });

/** What the examiner should know about drawings that are unsaved or out of sight, one sentence each. */
export function useDraftNews({ session, draft, pending, withheld }: Sketch, drawing: boolean): string[] {
  const { t } = useTranslation();
  const other = OTHER_EYE[session.eye];
  const otherUnsaved = useDrafts((drafts) => drafts[other].draft !== null);
  const outside = draft?.strokes.some(({ points }) => points.some((point) => !holds(session.part, point)));
  return [
    !drawing && pending && !withheld && describeDraft(pending),
    outside && t('amsler.draft.outside'),
    otherUnsaved && t(`amsler.draft.other.${other}`),
  ].filter((sentence) => typeof sentence === 'string');
}
