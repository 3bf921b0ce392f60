import { gauge } from './gauge/entry';
import { gaze } from './gaze/entry';
import { optokinetic } from './optokinetic/entry';
import { target } from './target/entry';

/** The tools, in Home's order. This list loads before Home, so nothing that it imports may draw with Skia. */
export const TOOLS = [optokinetic, target, gaze, gauge];

export type ToolId = (typeof TOOLS)[number]['id'];
