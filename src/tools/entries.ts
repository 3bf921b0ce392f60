import { amsler } from './amsler/entry';
import { gauge } from './gauge/entry';
import { gaze } from './gaze/entry';
import { optokinetic } from './optokinetic/entry';
import { reflex } from './reflex/entry';
import { target } from './target/entry';

/** The tools, in Home's order. This list loads before Home, so nothing that it imports may draw with Skia. */
export const TOOLS = [optokinetic, target, gaze, reflex, gauge, amsler];

export type ToolId = (typeof TOOLS)[number]['id'];
