import { t } from 'i18next';

import type { PageMaker } from '@/device/drawing/printer';
import { formatDate } from '@/i18n/dates';
import { element, escapeHtml, htmlPage } from '@/i18n/html';
import { plainLabel } from '@/i18n/labels';
import { formatDuration, formatNumber } from '@/i18n/numbers';

import { CHECKLISTS, type ExamId, type Marks, nameOfExam } from './checklists';

/** Fits A4 and Letter inside any printer's margins. */
const SHEET_MM = 170;

export interface Filled extends Marks {
  /** Zero if the clock was never started. */
  elapsedS: number;
  createdAt: string;
}

const field = (name: string, text = '') => `<div>${element('dt', name)}<dd>${element('bdi', text)}</dd></div>`;

/** Drawn, since a font may lack the sign. */
const box = (ticked: boolean) =>
  `<svg viewBox="0 0 16 16"><path d="M1 1h14v14H1z"/>${ticked ? '<path class="tick" d="M4 8l3 4 5-8"/>' : ''}</svg>`;

/** A checklist on one page, blank or filled in. */
export const printSheet =
  (id: ExamId, filled: Filled | null): PageMaker =>
  (trueWidth) => {
    const { steps, allowedS } = CHECKLISTS[id];
    const [allowed, total] = [formatDuration(allowedS), formatNumber(steps.length)];
    const fields = [
      field(t('checklist.student'), plainLabel(filled?.student ?? '')),
      field(t('checklist.marker'), plainLabel(filled?.marker ?? '')),
      field(t('checklist.date'), filled ? formatDate(filled.createdAt) : ''),
      field(t('checklist.time'), filled?.elapsedS ? formatDuration(filled.elapsedS) : ''),
      field(
        t('checklist.steps'),
        filled ? t('checklist.ticked', { done: formatNumber(filled.done.length), total }) : '',
      ),
    ];
    const rows = steps.map(
      (step) => `<li>${box(filled?.done.includes(step) ?? false)}${escapeHtml(t(`checklist.step.${step}`))}</li>`,
    );
    const css = `body { margin: 0; color: #000; font: 10.5pt/1.35 system-ui, sans-serif; overflow-wrap: anywhere }
main { width: ${trueWidth(SHEET_MM)}; margin: 0 auto; padding: 15mm 0 8mm }
h1 { margin: 0; font: 20pt Georgia, serif }
h2 { margin: 5mm 0 1mm; font: 13pt Georgia, serif }
p { margin: 1mm 0 }
dl { display: flex; flex-wrap: wrap; gap: 2mm 6mm; margin: 4mm 0 }
dl div { flex: 1 1 25% }
dl div:nth-child(-n + 2) { flex-basis: 45% }
dt { font-size: 8.5pt }
dd { margin: 0; min-height: 6mm; border-bottom: 0.2mm solid }
ul { margin: 0; padding: 0 }
li { display: flex; align-items: center; gap: 3mm; padding: 1.3mm 0; border-bottom: 0.1mm solid #888 }
svg { flex: none; width: 4.5mm; height: 4.5mm; fill: none; stroke: #000 }
.tick { stroke-width: 2 }
blockquote { margin: 0; padding: 2mm; min-height: 20mm; border: 0.2mm solid; white-space: pre-wrap; unicode-bidi: plaintext }
footer { margin-top: 5mm; border-top: 0.2mm solid; font-size: 8.5pt }`;
    const body = `<main>
${element('h1', nameOfExam(id))}
${element('p', `${t('checklist.name')} · ${t('checklist.allowed', { time: allowed })}`)}
<dl>${fields.join('')}</dl>
<ul>${rows.join('')}</ul>
${element('h2', t('checklist.feedback'))}${element('blockquote', filled?.feedback.trim() ?? '')}
${element('h2', t('checklist.presenting'))}${element('p', t('checklist.presentingHow'))}
${element('p', t(`checklist.model.${id}`))}
<footer>${element('p', t('checklist.about'))}${element('p', t('checklist.unsourced'))}</footer>
</main>`;
    return htmlPage({ title: `${t('checklist.name')} · ${nameOfExam(id)}`, css, body });
  };
