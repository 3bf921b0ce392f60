import * as v from 'valibot';

import { createCollection } from './collection';
import { IsoDate } from './format';
import { StoredPresetSchema } from './presetRows';

const ToolStepSchema = v.object({
  id: v.string(),
  tool: v.string(),
  preset: StoredPresetSchema,
  durationS: v.nullable(v.number()),
  instruction: v.string(),
});

const SlideSchema = v.objectWithRest({ id: v.string(), kind: v.string() }, v.union([v.string(), v.boolean()]));

/** The shape alone. Only the tools know their settings' limits, so Learn checks a lesson again before it shows it. */
const LessonSchema = v.object({
  id: v.pipe(v.string(), v.regex(/^[\w-]{1,100}$/)),
  createdAt: IsoDate,
  name: v.string(),
  language: v.string(),
  steps: v.array(v.union([ToolStepSchema, SlideSchema])),
});

export type StoredLesson = v.InferOutput<typeof LessonSchema>;

export const lessons = createCollection({ name: 'lesson', schema: LessonSchema, personal: false });
