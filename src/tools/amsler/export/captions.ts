import { t } from 'i18next';

import { formatDate, formatTime } from '@/i18n/dates';
import type { Eye } from '@/optics/eye';

import { covers, type ChartWindow, WHOLE } from '../chart/layout';
import type { Marked } from '../chart/shapes';
import type { Look } from '../preset';

/** A drawing with the words that go with it, saved or not. */
export interface Filled extends Marked {
  eye: Eye;
  label: string | null;
  createdAt: string;
}

/** With the time, which tells two charts of one day apart. */
export const whenOf = ({ createdAt }: Pick<Filled, 'createdAt'>): string =>
  `${formatDate(createdAt)} · ${formatTime(createdAt)}`;

export const headingOf = (chart: Filled): string => `${t(`amsler.eye.${chart.eye}`)} · ${whenOf(chart)}`;

/** A chart that was saved with nothing on it says so, or it could pass for one whose marks were lost. */
export const chartNameOf = ({ pattern, strokes }: Look & Partial<Marked>): string =>
  [t(`amsler.pattern.${pattern}`), ...(strokes?.length === 0 ? [t('amsler.noMarks')] : [])].join(' · ');

/** How to read the marks on these charts, one sentence each. */
export function keyOfMarks(charts: { shown: ChartWindow[] }[]): string[] {
  const allShown = charts.every(({ shown }) => shown.some((part) => covers(part, WHOLE)));
  return [t('amsler.key.marks'), ...(allShown ? [] : [t('amsler.key.faint')])];
}
