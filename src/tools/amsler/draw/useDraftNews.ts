import { useTranslation } from 'react-i18next';

import { formatDate } from '@/i18n/dates';

import { holds } from '../chart/layout';
import { otherEye } from '../preset';
import { useDrafts } from './drafts';
import type { Sketch } from './useSketch';

/** What the examiner should know about drawings that are unsaved or out of sight, one sentence each. */
export function useDraftNews({ session, draft, history }: Sketch): string[] {
  const { t } = useTranslation();
  const other = otherEye(session.eye);
  const otherUnsaved = useDrafts((drafts) => drafts[other].draft !== null);
  const outside = draft?.strokes.some(({ points }) => points.some((point) => !holds(session.part, point)));
  return [
    draft && history.earlier && t('amsler.draft.earlier', { date: formatDate(draft.createdAt) }),
    outside && t('amsler.draft.outside'),
    otherUnsaved && t(`amsler.draft.other.${other}`),
  ].filter((sentence) => typeof sentence === 'string');
}
