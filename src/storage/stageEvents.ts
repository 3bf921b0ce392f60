import * as v from 'valibot';

const GeometrySchema = v.object({
  widthPx: v.number(),
  heightPx: v.number(),
  insetXPx: v.number(),
  insetYPx: v.number(),
  pxPerMm: v.number(),
  calibrated: v.boolean(),
  frameHz: v.number(),
});

/** Words as a catalogue key, so that a replay shows them in its own language. */
const CueSchema = v.object({ key: v.string(), count: v.optional(v.number()) });

const InputSchema = v.picklist(['L', 'R', 'U', 'D', 'next', 'previous']);

/** `atMs` is real time since the log began. `atS` is the stimulus's clock, which stands still during a pause. */
const when = { atMs: v.number(), atS: v.number() };

export const StageEventSchema = v.variant('type', [
  // What follows belongs to this tool.
  v.object({ ...when, type: v.literal('chapter'), tool: v.string() }),
  // Begins a run. The clock runs from here unless a pause follows.
  v.object({
    ...when,
    type: v.literal('start'),
    preset: v.record(v.string(), v.union([v.string(), v.number(), v.boolean(), v.null()])),
    field: GeometrySchema,
    seed: v.number(),
  }),
  v.object({ ...when, type: v.literal('field'), field: GeometrySchema }),
  v.object({ ...when, type: v.literal('input'), input: InputSchema }),
  v.object({ ...when, type: v.literal('cue'), cue: CueSchema }),
  v.object({ ...when, type: v.literal('light'), on: v.boolean() }),
  v.object({ ...when, type: v.picklist(['pause', 'resume', 'end']) }),
]);

export type StageEvent = v.InferOutput<typeof StageEventSchema>;
export type Input = v.InferOutput<typeof InputSchema>;
