/* eslint-disable @typescript-eslint/no-require-imports -- a phone has one bundle, and runs each part when asked */
import type { FeatureModule } from '@/feature/featureModule';
import type { RouteGroup } from '@/routes/routes';

export type LazyGroup = Exclude<RouteGroup, 'start'>;

/** The code behind each group of routes. None of it runs until it is needed. */
export const IMPORT_FEATURES: Record<LazyGroup, () => Promise<FeatureModule[]>> = {
  tools: async () => Object.values(require('@/tools/modules').TOOL_MODULES),
  recordings: async () => [require('@/areas/recordings/module').recordings],
  backup: async () => [require('@/backup/module').backup],
  learn: async () => [require('@/learn/module').learn],
};

export const importAfterHome = async (): Promise<typeof import('./afterHome')> => require('./afterHome');
