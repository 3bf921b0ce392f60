import type { ComponentType } from 'react';

import type { Filming } from '@/capture/recorder';
import type { Drawing } from '@/device/drawing/painter';
import type { Key } from '@/i18n/language';
import type { Size } from '@/optics/geometry';
import type { Preset } from '@/presets/specs';
import type { ToolSetUp } from '@/presets/usePreset';
import type { SceneInput, Stimulus } from '@/stimulus/scene';
import type { Collection, Item } from '@/storage/collection';
import type { ItemRoute, RouteTaking, Screens } from '@/ui/navigation';

/** The part of a tool or an area that loads after Home. */
export interface FeatureModule {
  screens: Screens;
  /** Reads the little that its screens need from storage. Runs before any of them shows. */
  load?(): Promise<void>;
  setUp?: ToolSetUp;
  /** What it shows, if that moves. Replays and lessons draw it from this. */
  stimulus?: Stimulus;
  /** Otherwise, how a lesson shows it. */
  Step?: ComponentType<StepProps>;
  /** Otherwise, what a replay shows beside the video, from the preset and the screen geometry in the log. */
  still?(sceneInput: SceneInput<Preset>, size: Size): Drawing;
  /** What it stores, for Recordings to list behind the lock. */
  storedItems?: StoredItems;
}

export interface StepProps {
  preset: Preset;
  paused: boolean;
  /** How much the lesson's words are enlarged. */
  zoom: number;
  /** It has run to its end. A step that has none never calls this. */
  onEnd(): void;
  /** It is part of a recorded examination, whose camera and log it uses. */
  filming?: Filming;
}

export interface LabelledItem extends Item {
  label: string | null;
}

export interface StoredItems<T extends LabelledItem = LabelledItem> {
  title: Key;
  /** What to do when there are none. */
  empty: Key;
  /** Items are changed and deleted through this. */
  collection: Collection<T>;
  /** Reads the collection, and brings it into line with the files. Never rejects. */
  load(): Promise<unknown>;
  /** What an item is, such as "Left eye". */
  describe(item: T): string;
  sizeBytes(item: T): number;
  /** Fills a square. It must be cheap, since a list shows many. */
  Thumbnail: ComponentType<{ item: T; sizePx: number }>;
  /** The page that shows one. */
  route: ItemRoute;
  /** The page that shows two side by side. */
  compareRoute?: RouteTaking<{ ids: string[] }>;
  /** The page that exports one, where there is more to choose than the label. */
  exportRoute?: ItemRoute;
  share(item: T, options: { withLabel: boolean }): Promise<void>;
}
