// What every drawing paints with. Skia is behind it on a phone, and the 2D canvas in a browser.
import type { Point, Size } from '@/optics/geometry';

export interface Box extends Point {
  width: number;
  height: number;
}

/** A circle, or with `ry` an ellipse. */
export interface Oval {
  cx: number;
  cy: number;
  r: number;
  ry?: number;
}

export interface Pen {
  moveTo(x: number, y: number): void;
  lineTo(x: number, y: number): void;
  quadTo(x1: number, y1: number, x: number, y: number): void;
  cubicTo(x1: number, y1: number, x2: number, y2: number, x: number, y: number): void;
  close(): void;
}

/** A string is SVG path data. An outline that changes each frame is quicker traced with a pen than spelt out. */
export type Outline = string | Box | Oval | ((pen: Pen) => void);

/** In order, from 0 to 1. Fade to the same colour with no alpha: `transparent` is black, and greys the way there. */
export type Stops = readonly (readonly [at: number, colour: string])[];

/** A colour is `#RRGGBB` or `#RRGGBBAA`. A gradient keeps its first and last colours beyond its ends. */
export type Ink = string | { from: Point; to: Point; stops: Stops } | { centre: Point; radius: number; stops: Stops };

export interface Finish {
  /** From 0 to 1. */
  alpha?: number;
  /** A Gaussian's standard deviation, for a plain colour under an even scale. Too slow to use in every frame. */
  blur?: number;
  /** Goes beneath what is already painted. */
  under?: boolean;
}

/** A drawing that `paintSprite` has turned into pixels, so that its detail costs nothing to show again. */
export interface Sprite extends Size {
  pixels: unknown;
}

/** Starts in px from the top left. `restore` undoes the transforms and clips made since `save`. */
export interface Painter {
  save(): void;
  restore(): void;
  translate(x: number, y: number): void;
  scale(x: number, y: number): void;
  /** Clockwise. */
  rotate(radians: number): void;
  /** x′ = a·x + c·y + e and y′ = b·x + d·y + f, as in SVG. */
  transform(a: number, b: number, c: number, d: number, e: number, f: number): void;
  clip(outline: Outline): void;
  /** By the non-zero rule, so a hole winds the other way. */
  fill(outline: Outline, ink: Ink, finish?: Finish): void;
  /** With round ends and joins. `dash` is the length of both dashes and gaps. */
  stroke(outline: Outline, ink: Ink, width: number, finish?: Finish & { dash?: number }): void;
  /** Stretches a sprite over a box. */
  sprite(sprite: Sprite, box: Box, alpha?: number): void;
}

/** A picture that is painted once, and again only when its size or `key` changes. */
export interface Drawing extends Size {
  /** Names everything that `paint` depends on. */
  key: string;
  paint(painter: Painter): void;
}

export const wholeOf = ({ widthPx, heightPx }: Size): Box => ({ x: 0, y: 0, width: widthPx, height: heightPx });
