import { t } from 'i18next';

import type { PageMaker } from '@/device/drawing/printer';
import { element, htmlPage } from '@/i18n/html';
import { plainLabel } from '@/i18n/labels';
import { formatNumber } from '@/i18n/numbers';
import { DISTANCES, formatRange } from '@/i18n/units';
import { useSettings } from '@/storage/settings';

import { CELL_MM, CELLS, WHOLE } from '../chart/layout';
import { coloursOf, markedShapes } from '../chart/shapes';
import type { Look } from '../preset';
import { chartNameOf, type Filled, headingOf, keyOfMarks } from './captions';

/** Fits A4 and Letter inside any printer's margins. */
const SHEET_MM = 150;
const CHART_MM = CELLS * CELL_MM;
const READING_CM = [28, 30] as const;
const BORDER_MM = 4;
const RULER_TOP_MM = CHART_MM / 2 + BORDER_MM + 10;

function ruler(): string {
  const marks = Array.from({ length: CHART_MM + 1 }, (_, mm) => mm);
  const ticks = marks.map((mm) => `M${mm} 0v${mm % 10 === 0 ? 4 : mm % 5 === 0 ? 3 : 1.8}`).join('');
  const numbers = marks.filter((mm) => mm % 10 === 0).map((mm) => `<text x="${mm}" y="7.5">${formatNumber(mm)}</text>`);
  return `<g transform="translate(${-CHART_MM / 2} ${RULER_TOP_MM})" font-size="3" text-anchor="middle">
<path d="M0 0H${CHART_MM}${ticks}" fill="none" stroke="#000" stroke-width="0.15"/>${numbers.join('')}</g>`;
}

/** The chart and the ruler in one picture whose unit is the millimetre, so that a printer scales both or neither. */
function figure(chart: Look | Filled): string {
  const half = CHART_MM / 2 + BORDER_MM;
  const paths = markedShapes({ strokes: [], shown: [WHOLE], ...chart }).map(
    ({ path, colour, width }) => `<path d="${path}" stroke="${colour}" stroke-width="${width}"/>`,
  );
  return `<svg viewBox="${-SHEET_MM / 2} ${-half} ${SHEET_MM} ${half + RULER_TOP_MM + 10}">
<rect x="${-half}" y="${-half}" width="${2 * half}" height="${2 * half}" fill="${coloursOf(chart).ground}"/>
<g transform="scale(${CELL_MM})" fill="none" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>
${ruler()}</svg>`;
}

/** One page with a blank or a drawn chart at its true size. */
export const printPage =
  (chart: Look | Filled): PageMaker =>
  (trueWidth) => {
    const drawn = 'strokes' in chart ? chart : null;
    const distance = formatRange(DISTANCES[useSettings.getState().distanceUnit], ...READING_CM);
    const paragraphs = (texts: string[]) => texts.map((text) => element('p', text)).join('');
    const css = `body { margin: 0; color: #000; font: 10.5pt/1.4 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere }
main { width: ${trueWidth(SHEET_MM)}; margin: 0 auto; padding-top: 18mm }
h1 { margin: 0; font: 20pt Georgia, serif }
p { margin: 2mm 0; unicode-bidi: plaintext }
svg { display: block; width: 100%; margin-top: 7mm; direction: ltr }
footer { margin-top: 7mm; border-top: 0.2mm solid; font-size: 9pt }`;
    const body = `<main>
${element('h1', t('amsler.print.title'))}
${paragraphs([chartNameOf(chart), drawn ? headingOf(drawn) : t('amsler.print.useFrom', { distance })])}
${paragraphs(drawn?.label ? [plainLabel(drawn.label)] : [])}
${figure(chart)}
${paragraphs([t('amsler.print.ruler'), ...(drawn ? [keyOfMarks([drawn]).join(' ')] : [])])}
<footer>${paragraphs([t('notice.notDevice.text'), t('notice.consult.text')])}</footer>
</main>`;
    return htmlPage({ title: t('amsler.print.title'), css, body });
  };
