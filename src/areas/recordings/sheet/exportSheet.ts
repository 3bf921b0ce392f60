import i18next, { t } from 'i18next';

import { type Painter, type Sprite, wholeOf } from '@/device/drawing/painter';
import { type Caption, encodePng } from '@/device/drawing/png';
import { type Paper, printer } from '@/device/drawing/printer';
import { paintSprite } from '@/device/drawing/sprite';
import { share } from '@/device/files/sharer';
import type { FrameOptions, FrameReader } from '@/device/video/framesTypes';
import { formatDate } from '@/i18n/dates';
import { escapeHtml, htmlPage } from '@/i18n/html';
import { plainLabel } from '@/i18n/labels';
import { fitted, sizeOfCrop, UNCROPPED } from '@/optics/crop';
import { exportName } from '@/storage/exportName';
import type { Sheet } from '@/storage/recordings';

import { ROWS, sharedCrop } from './sheet';

/** Each is null unless the user asked for it. */
export interface About {
  label: string | null;
  createdAt: string | null;
}

const LARGEST_CELL = { widthPx: 640, heightPx: 640 };
const MARGIN_PX = 40;
const GAP_PX = 12;
const LINE_PX = 52;
/** Fits A4 and Letter inside any printer's margins. */
const PRINT_MM = 180;

/** The frame at a time, to keep: the reader only lends it. */
export async function readFrame(reader: FrameReader, atS: number, options: FrameOptions): Promise<Sprite> {
  let kept!: Sprite;
  for await (const lent of reader.frames([atS], options)) {
    const { widthPx, heightPx } = lent;
    kept = paintSprite({ widthPx, heightPx, paint: (painter) => painter.sprite(lent, wholeOf(lent)) });
  }
  return kept;
}

/** Each frame is read again at full size and cut before it is scaled, so no pixel from outside its crop gets in. */
async function pictureOf(reader: FrameReader, sheet: Sheet, { label, createdAt }: About): Promise<Uint8Array> {
  const shape = fitted(sizeOfCrop(sharedCrop(sheet) ?? UNCROPPED, reader.size), LARGEST_CELL);
  const [width, height] = [Math.round(shape.widthPx), Math.round(shape.heightPx)];
  const widthPx = 2 * MARGIN_PX + 3 * width + 2 * GAP_PX;
  const headings = [label && plainLabel(label), createdAt && formatDate(createdAt)].filter(Boolean) as string[];
  const topPx = MARGIN_PX + (headings.length + 1) * LINE_PX;
  const footPx = topPx + 3 * (height + LINE_PX) + GAP_PX;
  const size = { widthPx, heightPx: footPx + 2 * LINE_PX };

  const cells = ROWS.flatMap((positions, row) =>
    positions.map(({ name }, column) => ({
      name,
      box: { x: MARGIN_PX + column * (width + GAP_PX), y: topPx + row * (height + LINE_PX), width, height },
    })),
  );
  const sprites = new Map<string, Sprite>();
  for (const { name } of cells) {
    const frame = sheet[name];
    if (frame) sprites.set(name, await readFrame(reader, frame.atS, { crop: frame.crop, maxWidthPx: width }));
  }

  const line = (text: string, x: number, y: number, sizePx: number, maxWidthPx: number): Caption => {
    return { text, x, y, sizePx, maxWidthPx, direction: i18next.dir() };
  };
  const across = (text: string, y: number, sizePx: number) =>
    line(text, widthPx / 2, y, sizePx, widthPx - 2 * MARGIN_PX);
  const captions = [
    ...headings.map((text, row) => across(text, MARGIN_PX + row * LINE_PX, 38)),
    line(t('player.theirRight'), MARGIN_PX + width / 2, topPx - LINE_PX, 36, width),
    line(t('player.theirLeft'), widthPx - MARGIN_PX - width / 2, topPx - LINE_PX, 36, width),
    ...cells.flatMap(({ name, box: { x, y } }) => [
      line(t(`model.position.${name}`), x + width / 2, y + height + 8, 26, width),
      ...(sprites.has(name) ? [] : [line(t('sheet.missing'), x + width / 2, y + height / 2 - 13, 26, width)]),
    ]),
    across(t('sheet.caption'), footPx, 24),
    across(t('notice.notDevice.text'), footPx + 36, 24),
  ];
  function paint(painter: Painter) {
    painter.fill(wholeOf(size), '#FFFFFF');
    for (const { name, box } of cells) {
      if (sprites.has(name)) painter.sprite(sprites.get(name)!, box);
      else painter.fill(box, '#EEEEEE');
    }
  }
  return encodePng({ ...size, paint }, captions);
}

export async function shareSheet(reader: FrameReader, sheet: Sheet, about: About): Promise<void> {
  const data = await pictureOf(reader, sheet, about);
  await share({ data }, exportName({ kind: 'nine-gaze', ...about, extension: 'png' }));
}

/** The same picture on one page. */
export async function printSheet(reader: FrameReader, sheet: Sheet, about: About, paper: Paper | null): Promise<void> {
  const bytes = await pictureOf(reader, sheet, about);
  const png = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  const title = t('sheet.name');
  const body = `<img alt="${escapeHtml(title)}" src="data:image/png;base64,${png}">`;
  await printer.print((trueWidth) => {
    const css = `body { margin: 0; padding-top: 15mm }
img { display: block; width: ${trueWidth(PRINT_MM)}; max-height: 240mm; object-fit: contain; margin: 0 auto }`;
    return htmlPage({ title, css, body });
  }, paper);
}
