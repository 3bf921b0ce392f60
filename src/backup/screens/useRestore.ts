import { useEffect, useState } from 'react';

import { picker } from '@/device/files/picker';
import type { PickedFile } from '@/device/files/pickerTypes';
import { backups } from '@/storage/backups';
import { COLLECTIONS } from '@/storage/items';
import { settings } from '@/storage/settings';

import { isMadeWith } from '../format/archive';
import { planRestore, restore, type Restored, type RestorePlan } from '../restore';
import { readable } from '../work';
import { type Job, useJob } from './useJob';

type Stage =
  | { at: 'start' }
  | { at: 'code'; file: PickedFile }
  | { at: 'plan'; file: PickedFile; plan: RestorePlan }
  | { at: 'done'; restored: Restored };

export interface Restoring {
  job: Job;
  stage: Stage;
  choose(): void;
  open(file: PickedFile, code: string): void;
  restore(plan: RestorePlan, withSettings: boolean): void;
}

/** A restore's way from a file to its items. Nothing is changed before the last step. */
export function useRestore(): Restoring {
  const job = useJob();
  const [stage, setStage] = useState<Stage>({ at: 'start' });
  const finished = stage.at === 'done';
  useEffect(() => (finished ? undefined : picker.keepCopies()), [finished]);

  return {
    job,
    stage,
    choose: () =>
      job.run(async (begin) => {
        const [file] = await picker.pick({ multiple: false });
        if (!file) return;
        setStage({ at: 'start' });
        await backups.load();
        const { code } = backups.use.getState();
        if (!(await isMadeWith(readable(file), code))) return setStage({ at: 'code', file });
        setStage({ at: 'plan', file, plan: await planRestore(file, code!, begin) });
      }),
    open: (file, code) =>
      job.run(async (begin) => setStage({ at: 'plan', file, plan: await planRestore(file, code, begin) })),
    restore: (plan, withSettings) =>
      job.run(async (begin) => {
        const restored = await restore(plan, { withSettings }, begin);
        // Whoever declined the lock for their own recordings has not been asked about these.
        if (restored.added.some(({ kind }) => COLLECTIONS[kind].kind.personal))
          await settings.update({ lockOffered: false });
        setStage({ at: 'done', restored });
      }),
  };
}
