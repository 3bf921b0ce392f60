// Every tool's last-used set-up, for code that knows no tool. A tool checks the settings when it reads its row.
import * as v from 'valibot';

import { rowTable } from '@/device/rows/rowTable';

import type { Schema } from './format';
import { tellAllTabs } from './rowNews';
import { acceptRows, changeRow } from './rows';

export const PRESET_PREFIX = 'preset/';

export const StoredPresetSchema = v.record(v.string(), v.union([v.string(), v.number(), v.boolean(), v.null()]));

/** A null `preset` means the defaults, which follow the screen. */
export const presetRowSchema = <P>(preset: Schema<P>): Schema<{ id: string | null; preset: P | null }> =>
  v.object({ id: v.nullable(v.string()), preset: v.nullable(preset) });

export const PresetRowSchema = presetRowSchema(StoredPresetSchema);
export type PresetRow = v.InferOutput<typeof PresetRowSchema>;

/** By tool. Rejects if storage fails. */
export async function readPresets(): Promise<Record<string, PresetRow>> {
  const presets: Record<string, PresetRow> = {};
  for (const row of await rowTable.read(await rowTable.names(PRESET_PREFIX))) {
    const [data] = await acceptRows([row], PresetRowSchema);
    if (data) presets[row[0].slice(PRESET_PREFIX.length)] = data;
  }
  return presets;
}

/** Resolves to whether it was stored. Unless `replace` is set, a tool that has a set-up of its own keeps that. */
export async function writePreset(tool: string, row: PresetRow, { replace }: { replace: boolean }): Promise<boolean> {
  const name = PRESET_PREFIX + tool;
  if (!(await changeRow(name, PresetRowSchema, (stored) => (stored?.preset && !replace ? null : row)))) return false;
  tellAllTabs([name]);
  return true;
}
