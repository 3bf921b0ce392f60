import type { Key, Phrase } from '@/i18n/language';
import type { Showing } from '@/stimulus/scene';
import type { RecordingLog } from '@/storage/recordings';
import type { StageEvent } from '@/storage/stageLog';

type LoggedPreset = Extract<StageEvent, { type: 'start' }>['preset'];

/** What was on screen from one event of a recording's log to the next. */
export interface Moment {
  /** Its start on the video's clock. Negative if it began before the video did. */
  fromS: number;
  /** Null before the first run. It keeps its identity until the picture changes. */
  showing: Showing<LoggedPreset> | null;
  /** The stimulus's clock read `stimulusS` when the video's read `videoS`. */
  anchor: { videoS: number; stimulusS: number };
  state: 'running' | 'paused' | 'over';
  cue: Phrase | null;
  lit: boolean;
}

const NOTHING: Moment = {
  fromS: -Infinity,
  showing: null,
  anchor: { videoS: 0, stimulusS: 0 },
  state: 'over',
  cue: null,
  lit: false,
};

function changesAt(event: StageEvent, videoS: number, { showing, state }: Moment): Partial<Moment> {
  const anchor = { videoS, stimulusS: event.atS };
  switch (event.type) {
    case 'start': {
      const { preset, field, seed } = event;
      return { anchor, state: 'running', cue: null, showing: { preset, field, seed, inputs: [] } };
    }
    case 'field':
      return { showing: showing && { ...showing, field: event.field } };
    case 'input': {
      const { atS, input } = event;
      return {
        showing: showing && { ...showing, inputs: [...showing.inputs, { atS, input }] },
        cue: { key: `stage.input.${input}` },
      };
    }
    case 'cue':
      return { cue: { ...event.cue, key: event.cue.key as Key } };
    case 'light':
      return { lit: event.on };
    case 'pause':
      return { anchor, state: 'paused' };
    case 'resume':
      return { anchor, state: 'running' };
    case 'end':
      return state === 'over' ? {} : { anchor, state: 'over' };
  }
}

export function momentsOf(log: Pick<RecordingLog, 'events' | 'videoBeganMs'> | null): Moment[] {
  const moments = [NOTHING];
  if (!log) return moments;
  for (const event of log.events) {
    const before = moments.at(-1)!;
    const fromS = (event.atMs - log.videoBeganMs) / 1000;
    moments.push({ ...before, fromS, ...changesAt(event, fromS, before) });
  }
  return moments.flatMap(withLeadInEnd);
}

/** The log has no event for the end of a lead-in, when the countdown gives way to the picture. */
function withLeadInEnd(moment: Moment, index: number, moments: Moment[]): Moment[] {
  const zeroS = moment.anchor.videoS - moment.anchor.stimulusS;
  const crosses = moment.state === 'running' && moment.fromS < zeroS && zeroS < (moments[index + 1]?.fromS ?? Infinity);
  return crosses ? [moment, { ...moment, fromS: zeroS }] : [moment];
}

export function stimulusSeconds({ anchor, state }: Moment, videoS: number): number {
  return anchor.stimulusS + (state === 'running' ? videoS - anchor.videoS : 0);
}

export const inLeadIn = (moment: Moment): boolean => stimulusSeconds(moment, moment.fromS) < -0.001;

/** When the light was on, within a video of this length. */
export function litSpans(moments: Moment[], durationS: number): { fromS: number; toS: number }[] {
  const switches = moments.filter((moment, index) => index > 0 && moment.lit !== moments[index - 1].lit);
  return switches
    .flatMap(({ lit, fromS }, index) =>
      lit ? [{ fromS: Math.max(0, fromS), toS: Math.min(durationS, switches[index + 1]?.fromS ?? durationS) }] : [],
    )
    .filter(({ fromS, toS }) => fromS < toS);
}

/** What to write under the picture: the latest cue, unless the stimulus was standing still. */
export function cueOf(moment: Moment): Phrase | null {
  if (moment.state === 'paused') return { key: 'stage.paused' };
  const countdownOver = moment.cue?.key === 'stage.countdown' && !inLeadIn(moment);
  return countdownOver ? null : moment.cue;
}
