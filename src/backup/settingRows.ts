// The settings and the tools' set-ups, as rows of a backup.
import * as v from 'valibot';

import { decode, encode } from '@/storage/format';
import { PRESET_PREFIX, type PresetRow, PresetRowSchema, readPresets, writePreset } from '@/storage/presetRows';
import { type Settings, settings, SettingsSchema, useSettings } from '@/storage/settings';

import type { ArchiveRow } from './format/archive';

const SETTINGS_ROW = 'settings';

/** Whether each setting travels. The rest belong to one device, and are neither written nor restored. */
const TRAVELS: Record<keyof Settings, boolean> = {
  language: true,
  voiceCues: true,
  distanceUnit: true,
  speedUnit: true,
  leadInS: true,
  lockEnabled: false,
  lockOffered: false,
  disclaimerAcceptedAt: false,
  projector: false,
  pxPerMm: false,
  calibratedAt: false,
  calibratedScreen: false,
  calibrationLost: false,
};

const travelling = (all: Settings): Partial<Settings> =>
  Object.fromEntries(Object.entries(all).filter(([name]) => TRAVELS[name as keyof Settings]));

export async function readSettingRows(): Promise<ArchiveRow[]> {
  const row = (name: string, data: unknown) => ({ name, envelope: JSON.parse(encode(v.unknown(), data)), files: [] });
  return [
    row(SETTINGS_ROW, travelling(useSettings.getState())),
    ...Object.entries(await readPresets()).map(([tool, preset]) => row(PRESET_PREFIX + tool, preset)),
  ];
}

export const isSettingRow = ({ name }: ArchiveRow): boolean =>
  name === SETTINGS_ROW || new RegExp(`^${PRESET_PREFIX}\\w+$`).test(name);

export interface SettingChanges {
  settings: Partial<Settings>;
  presets: [tool: string, row: PresetRow][];
  /** Some would replace a choice that was made on this device. */
  replacesChoices: boolean;
}

const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** What these rows would change, or null if nothing. One that cannot be understood changes nothing. */
export async function planSettings(rows: ArchiveRow[]): Promise<SettingChanges | null> {
  const [current, defaults, presets] = [useSettings.getState(), v.parse(SettingsSchema, {}), await readPresets()];
  const changes: SettingChanges = { settings: {}, presets: [], replacesChoices: false };
  for (const { name, envelope } of rows) {
    const text = JSON.stringify(envelope);
    if (name === SETTINGS_ROW) {
      const row = decode(SettingsSchema, text, name);
      const wanted = 'data' in row ? Object.entries(travelling(row.data)) : [];
      const different = wanted.filter(([key, value]) => value !== current[key as keyof Settings]);
      changes.settings = Object.fromEntries(different);
      changes.replacesChoices ||= different.some(
        ([key]) => current[key as keyof Settings] !== defaults[key as keyof Settings],
      );
    } else {
      const [tool, row] = [name.slice(PRESET_PREFIX.length), decode(PresetRowSchema, text, name)];
      const own = presets[tool]?.preset ?? null;
      if (!('data' in row) || same(row.data.preset, own)) continue;
      changes.presets.push([tool, row.data]);
      changes.replacesChoices ||= own !== null;
    }
  }
  return changes.presets.length + Object.keys(changes.settings).length > 0 ? changes : null;
}

export async function applySettings(changes: SettingChanges): Promise<void> {
  for (const [tool, row] of changes.presets) await writePreset(tool, row, { replace: true });
  if (!(await settings.update(changes.settings))) throw new Error('The settings were not stored.');
}
