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

async function takeBack(aside: string): Promise<boolean> {
  const name = aside.slice(ASIDE.length, aside.lastIndexOf('@'));
  let edits: RowEdit[] = [];
  await rowTable.change([aside, name], ([text, present]) => {
    edits = [];
    if (!isLaterThanFormat1(text)) return edits;
    const restored = withLabelOf(present, text!);
    if (!isLaterThanFormat1(present)) edits.push([name, restored], [aside, null]);
    // An earlier try stopped between those two steps. Any other row that is in place is the later one.
    else if (present === restored) edits.push([aside, null]);
    return edits;
  });
  if (edits.length > 0) tellAllTabs([name]);
  return edits.length > 0;
}

let cutShort = false;

/** Puts back the rows that version 1.0 moved aside for being newer than itself, and says if there were any. */
export async function takeBackRows(): Promise<boolean> {
  try {
    // The latest first, where a row has been moved twice. The settings go last: start-up takes them to mean all.
    const asides = (await rowTable.names(ASIDE)).sort().reverse();
    const isSettings = (aside: string) => Number(aside.startsWith(`${ASIDE}settings@`));
    let any = false;
    for (const aside of asides.sort((a, b) => isSettings(a) - isSettings(b))) if (await takeBack(aside)) any = true;
    cutShort = false;
    return any;
  } catch (error) {
    cutShort = true;
    throw error;
  }
}

/** For before a write, which would otherwise make a blank row pass for the later one. Rejects if it fails again. */
export const finishTakingBack = (): Promise<boolean> | false => cutShort && takeBackRows();
