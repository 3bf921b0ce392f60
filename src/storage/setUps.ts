import * as v from 'valibot';

import { createCollection } from './collection';
import { IsoDate } from './format';
import { StoredPresetSchema } from './presetRows';

/** The shape alone. Its tool checks the settings before it offers them. */
const NamedSetUpSchema = v.object({
  id: v.pipe(v.string(), v.regex(/^[\w-]{1,100}$/)),
  createdAt: IsoDate,
  tool: v.string(),
  name: v.string(),
  preset: StoredPresetSchema,
});

export type NamedSetUp = v.InferOutput<typeof NamedSetUpSchema>;

export const setUps = createCollection({ name: 'setUp', schema: NamedSetUpSchema, personal: false });
