import { rowTable } from '@/device/rows/rowTable';
import type { RowEdit } from '@/device/rows/rowTableTypes';

import { isLaterThanFormat1, isRecord, unwrap } from './format';
import { tellAllTabs } from './rowNews';

/** Rows that could not be understood, as `<name>@<time>`. */
const UNREADABLE = 'unreadable/';
/** The same, as version 1.0 keeps them. It also moves a row here for having a format later than 1. */
const ASIDE = 'aside/';

export const asideName = (name: string): string => `${UNREADABLE}${name}@${Date.now()}`;

/** Those whose own name starts with `prefix`. */
export async function listRowsSetAside(prefix = ''): Promise<string[]> {
  return [...(await rowTable.names(UNREADABLE + prefix)), ...(await rowTable.names(ASIDE + prefix))];
}

/** Version 1.0 put a blank row in its place, which the user may have labelled since. */
function withLabelOf(blank: string | null, text: string): string {
  const [given, row] = [unwrap(blank ?? '')?.data, unwrap(text)];
  if (!isRecord(given) || !given.label || !isRecord(row?.data)) return text;
  return JSON.stringify({ ...row, data: { ...row.data, label: given.label } });
}

/** Puts back the rows that version 1.0 moved aside for being newer than itself, and says if there were any. */
export async function takeBackRows(): Promise<boolean> {
  let any = false;
  // The latest first, where one row has been moved twice.
  for (const aside of (await rowTable.names(ASIDE)).sort().reverse()) {
    const name = aside.slice(ASIDE.length, aside.lastIndexOf('@'));
    let edits: RowEdit[] = [];
    await rowTable.change([aside, name], ([text, present]) => {
      if (!isLaterThanFormat1(text)) edits = [];
      else if (!isLaterThanFormat1(present))
        edits = [
          [name, withLabelOf(present, text!)],
          [aside, null],
        ];
      // An earlier try stopped between those two steps, or the row has been changed since and must stay as it is.
      else edits = present === withLabelOf(present, text!) ? [[aside, null]] : [];
      return edits;
    });
    if (edits.length === 0) continue;
    tellAllTabs([name]);
    any = true;
  }
  return any;
}
