import type { Kit } from '@/stimulus/kit';

import { amsler } from './amsler/kit';
import type { ToolId } from './entries';
import { gauge } from './gauge/kit';
import { gaze } from './gaze/kit';
import { optokinetic } from './optokinetic/kit';
import { reflex } from './reflex/kit';
import { target } from './target/kit';

export const KITS: Record<ToolId, Kit> = { optokinetic, target, gaze, reflex, gauge, amsler };
