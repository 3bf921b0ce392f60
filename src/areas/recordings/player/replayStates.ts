import type { Key, Phrase } from '@/i18n/language';
import type { SceneInput } from '@/stimulus/scene';
import type { RecordingLog } from '@/storage/recordings';
import type { StageEvent } from '@/storage/stageEvents';

type LoggedPreset = Extract<StageEvent, { type: 'start' }>['preset'];

export interface Span {
  fromS: number;
  toS: number;
}

/** What was on screen from one event of a recording's log to the next. */
export interface ReplayState {
  /** Its start on the video's clock. Negative if it began before the video did. */
  fromS: number;
  /** The recording's tool, or its chapter's. */
  tool: string | null;
  /** What the timeline shows at its start. */
  mark: 'chapter' | 'step' | null;
  /** Null before the first run of a chapter. It keeps its identity until the picture changes. */
  sceneInput: SceneInput<LoggedPreset> | null;
  /** The stimulus's clock read `stimulusS` when the video's read `videoS`. */
  anchor: { videoS: number; stimulusS: number };
  state: 'running' | 'paused' | 'over';
  cue: Phrase | null;
  lit: boolean;
}

const NOTHING: ReplayState = {
  fromS: -Infinity,
  tool: null,
  mark: null,
  sceneInput: null,
  anchor: { videoS: 0, stimulusS: 0 },
  state: 'over',
  cue: null,
  lit: false,
};

function changesAt(event: StageEvent, videoS: number, { sceneInput, state }: ReplayState): Partial<ReplayState> {
  const anchor = { videoS, stimulusS: event.atS };
  switch (event.type) {
    case 'chapter':
      return { ...NOTHING, fromS: videoS, anchor, tool: event.tool, mark: 'chapter' };
    case 'start': {
      const { preset, field: geometry, seed } = event;
      // A later run of the same chapter has other settings.
      const mark = sceneInput && 'step';
      return { anchor, mark, state: 'running', cue: null, sceneInput: { preset, geometry, seed, inputs: [] } };
    }
    case 'field':
      return { sceneInput: sceneInput && { ...sceneInput, geometry: event.field } };
    case 'input': {
      const { atS, input } = event;
      return {
        sceneInput: sceneInput && { ...sceneInput, inputs: [...sceneInput.inputs, { atS, input }] },
        mark: 'step',
        cue: { key: `stage.input.${input}` },
      };
    }
    case 'cue':
      return {
        cue: { ...event.cue, key: event.cue.key as Key },
        mark: event.cue.key === 'stage.countdown' ? null : 'step',
      };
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

export function replayStatesOf(log: Pick<RecordingLog, 'tool' | 'events' | 'videoBeganMs'> | null): ReplayState[] {
  const replayStates = [{ ...NOTHING, tool: log?.tool ?? null }];
  if (!log) return replayStates;
  for (const event of log.events) {
    const before = replayStates.at(-1)!;
    const fromS = (event.atMs - log.videoBeganMs) / 1000;
    replayStates.push({ ...before, fromS, mark: null, ...changesAt(event, fromS, before) });
  }
  return replayStates.flatMap(withLeadInEnd);
}

/** The log has no event for the end of a lead-in, when the countdown gives way to the picture. */
function withLeadInEnd(replayState: ReplayState, index: number, replayStates: ReplayState[]): ReplayState[] {
  const zeroS = replayState.anchor.videoS - replayState.anchor.stimulusS;
  const crosses =
    replayState.state === 'running' &&
    replayState.fromS < zeroS &&
    zeroS < (replayStates[index + 1]?.fromS ?? Infinity);
  return crosses ? [replayState, { ...replayState, fromS: zeroS, mark: null }] : [replayState];
}

export const indexAt = (replayStates: ReplayState[], videoS: number): number =>
  replayStates.findLastIndex(({ fromS }) => fromS <= videoS);

export function stimulusSeconds({ anchor, state }: ReplayState, videoS: number): number {
  return anchor.stimulusS + (state === 'running' ? videoS - anchor.videoS : 0);
}

export const inLeadIn = (replayState: ReplayState): boolean => stimulusSeconds(replayState, replayState.fromS) < -0.001;

/** When the light was on, within this part of the video. */
export function litSpans(replayStates: ReplayState[], span: Span): Span[] {
  const switches = replayStates.filter(
    (replayState, index) => index > 0 && replayState.lit !== replayStates[index - 1].lit,
  );
  return switches
    .flatMap(({ lit, fromS }, index) =>
      lit
        ? [{ fromS: Math.max(span.fromS, fromS), toS: Math.min(span.toS, switches[index + 1]?.fromS ?? span.toS) }]
        : [],
    )
    .filter(({ fromS, toS }) => fromS < toS);
}

/** What to write under the picture: the latest cue, unless the stimulus was standing still. */
export function cueOf(replayState: ReplayState): Phrase | null {
  if (replayState.state === 'paused') return { key: 'stage.paused' };
  const countdownOver = replayState.cue?.key === 'stage.countdown' && !inLeadIn(replayState);
  return countdownOver ? null : replayState.cue;
}
