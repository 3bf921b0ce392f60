import { t } from 'i18next';

import { formatDate } from '@/i18n/dates';
import type { Eye } from '@/optics/eye';

import { covers, type ChartWindow, WHOLE } from '../chart/layout';
import type { Marked } from '../chart/shapes';

/** A drawing with the words that go with it, saved or not. */
export interface Filled extends Marked {
  eye: Eye;
  label: string | null;
  createdAt: string;
}

/** The eye and the date. */
export const headingOf = ({ eye, createdAt }: Filled): string => `${t(`amsler.eye.${eye}`)} · ${formatDate(createdAt)}`;

/** How to read the marks on these charts, one sentence each. */
export function keyOfMarks(charts: { shown: ChartWindow[] }[]): string[] {
  const allShown = charts.every(({ shown }) => shown.some((part) => covers(part, WHOLE)));
  return [t('amsler.key.marks'), ...(allShown ? [] : [t('amsler.key.faint')])];
}
