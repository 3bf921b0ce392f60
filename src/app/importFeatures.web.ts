import type * as phone from './importFeatures';

/** Each is a download of its own. */
export const IMPORT_FEATURES: typeof phone.IMPORT_FEATURES = {
  tools: async () => Object.values((await import('@/tools/modules')).TOOL_MODULES),
  recordings: async () => [(await import('@/areas/recordings/module')).recordings],
  backup: async () => [(await import('@/backup/module')).backup],
  learn: async () => [(await import('@/learn/module')).learn],
};

export const importAfterHome: typeof phone.importAfterHome = () => import('./afterHome');
