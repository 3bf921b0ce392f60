import type { FeatureModule } from '@/feature/featureModule';

import { amsler } from './amsler/module';
import type { ToolId } from './entries';
import { gauge } from './gauge/module';
import { gaze } from './gaze/module';
import { optokinetic } from './optokinetic/module';
import { reflex } from './reflex/module';
import { target } from './target/module';

export const TOOL_MODULES: Record<ToolId, FeatureModule> = { optokinetic, target, gaze, reflex, gauge, amsler };
