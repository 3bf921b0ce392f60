import * as v from 'valibot';

import { rowTable } from '@/device/rows/rowTable';
import { PX_PER_MM } from '@/optics/card';

import { takeBackRows } from './asideRows';
import { IsoDate, isLaterThanFormat1 } from './format';
import { createRowStore } from './rowStore';

export const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'it', 'zh', 'ja', 'ar', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LEAD_INS_S = [0, 3, 5] as const;

/** Every field has a default, so that a row written before a field existed still opens. */
export const SettingsSchema = v.object({
  /** Null follows the device. */
  language: v.nullish(v.picklist(LANGUAGES), null),
  lockEnabled: v.optional(v.boolean(), false),
  lockOffered: v.optional(v.boolean(), false),
  voiceCues: v.optional(v.boolean(), true),
  disclaimerAcceptedAt: v.nullish(IsoDate, null),
  distanceUnit: v.optional(v.picklist(['cm', 'in']), 'cm'),
  speedUnit: v.optional(v.picklist(['degS', 'pxS']), 'degS'),
  leadInS: v.optional(v.picklist(LEAD_INS_S), 0),
  /** The picture is thrown at an unknown size, so no mm or degree is stated. The calibration is kept. */
  projector: v.optional(v.boolean(), false),
  pxPerMm: v.nullish(v.pipe(v.number(), v.minValue(PX_PER_MM.min), v.maxValue(PX_PER_MM.max)), null),
  calibratedAt: v.nullish(IsoDate, null),
  calibratedScreen: v.nullish(v.object({ shortPx: v.number(), longPx: v.number(), ratio: v.number() }), null),
  /** Why the last calibration no longer holds. */
  calibrationLost: v.nullish(v.picklist(['screenChanged', 'otherMonitor']), null),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

const store = createRowStore('settings', SettingsSchema, v.parse(SettingsSchema, {}));

/** If version 1.0 has been run since this one, the settings are its own, and it has moved newer rows aside. */
async function load(): Promise<void> {
  const [row] = await rowTable.read(['settings']).catch(() => []);
  // If it fails, the next write tries again.
  if (!row || !isLaterThanFormat1(row[1])) await takeBackRows().catch(() => {});
  await store.load();
}

export const settings = { ...store, load };
export const useSettings = store.use;
