import type { ComponentType } from 'react';

import type { Drawing } from '@/device/drawing/painter';
import type { Key, Phrase } from '@/i18n/language';
import type { ScreenGeometry, Point, Size } from '@/optics/geometry';
import type { Form } from '@/presets/Control';
import type { PresetRules } from '@/presets/presets';
import type { Preset } from '@/presets/specs';
import type { Units } from '@/presets/useUnits';
import type { Input } from '@/storage/stageEvents';
import type { Timed } from '@/time/sequence';
import type { Glyph } from '@/ui/Icon';
import type { RouteTaking } from '@/ui/navigation';

/** Everything that decides what a stimulus draws, apart from the time. */
export interface SceneInput<P> {
  preset: P;
  geometry: ScreenGeometry;
  seed: number;
  /** How the examiner has steered it so far, in order. */
  inputs: readonly (Timed & { input: Input })[];
}

/** A picture that is painted once, and where it stands at each moment since the last input. */
export interface Scene {
  background: string;
  /** The picture for a view of this size. */
  drawing(view: Size): Drawing;
  /** A worklet. The picture's centre in px from the view's centre, with y downwards. */
  positionAt(seconds: number): Point;
  /** The area that the motion covers, which a smaller view shrinks to fit. Null for a pattern, which is cropped. */
  extent: Size | null;
  /** A target's diameter, and the only places where it stands, if it has few. The stage keeps clear of it. */
  target?: { sizePx: number; stops?: Point[] };
  /** It turns back by itself at this interval, counted from the last input. */
  reverses?: { sinceS: number; everyS: number };
  /** What is said and written, from the last input on. */
  cues: (Timed & Phrase)[];
  /** The cues stay written even where a voice says them. */
  writesCues?: boolean;
  /** When it is over. Null if it runs until the examiner leaves. */
  endS: number | null;
  /** The inputs that it answers to. */
  steering: 'turn' | 'step' | null;
  /** A tap steps on, and a long press pauses. */
  tapSteps: boolean;
  /** It chimes while it runs. */
  chime?: boolean;
  /** Of all touches, only a long press counts. */
  guard?: boolean;
  /** Flicker or saturated red: it must not move until someone asks it to. */
  photosensitiveRisk: boolean;
  /** Its two colours are too alike for it to be seen. */
  blank: boolean;
  /** False when the screen has no room for it. */
  fits: boolean;
}

/** One measure of what is really delivered. */
export interface Figure {
  label: string;
  value: string;
  detail?: string;
  /** It is not what was asked for, or it calls for care. */
  caution?: boolean;
}

type ToolOfStage<Stage> = Stage extends `${infer Tool}Stage` ? Tool : never;

/** A tool whose stage shows a moving stimulus. */
export type StimulusId = ToolOfStage<RouteTaking<{ preset: Preset; record: boolean }>>;

/** All that a moving-stimulus tool supplies. The set-up, the stage, the replay and the lessons are built on it. */
export interface Stimulus<P extends Preset = Preset> extends PresetRules<P> {
  id: StimulusId;
  name: Key;
  scene(sceneInput: SceneInput<P>): Scene;
  /** Changes that make the preview move by itself. */
  previewAs?: Partial<P>;
  figures(preset: P, geometry: ScreenGeometry, units: Units): Figure[];
  /** The figures that change during a run. */
  figuresAt?(sceneInput: SceneInput<P>, seconds: number): Figure[];
  Controls: ComponentType<{ form: Form<P> }>;
  /** The controls under "More options". */
  MoreControls?: ComponentType<{ form: Form<P> }>;
  /** The settings that a pause offers to change, each with a glyph for every option. */
  changeOnPause?: { [Name in keyof P]?: Record<string, Glyph> };
  /** Goes in the stopped stage's controls, once a recording has been saved. */
  AfterRecording?: ComponentType<{ id: string }>;
}
