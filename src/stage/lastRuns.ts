import { create } from 'zustand';

import type { StageEvent } from '@/storage/stageEvents';

/** The log of each tool's last run, by tool. It lives in memory only; a recording stores its own. */
export const useLastRuns = create<Partial<Record<string, readonly StageEvent[]>>>(() => ({}));
