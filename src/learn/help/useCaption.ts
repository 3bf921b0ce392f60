import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DerivedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findingsIn, HISTORY_HZ, HISTORY_S } from '../physiology/findings';
import { type Finding, type History, lastOf, since } from '../physiology/history';
import type { Pose } from '../physiology/pose';
import { describeFindings } from './words';

/** Poses cross from the UI thread this often, and the words change no faster. */
const EVERY_S = 0.4;
const MOST_FINDINGS = 5;

interface Said {
  findings: Finding[];
  pursuing: boolean;
}

/** Words for what the eyes are doing now. They name signs, and never a condition. */
export function useCaption(pose: DerivedValue<Pose>): string {
  const { t } = useTranslation();
  const history = useRef<History>([]);
  const [said, setSaid] = useState<Said>({ findings: [], pursuing: false });

  const read = useCallback((poses: Pose[]) => {
    const earlier = history.current.filter(({ seconds }) => seconds < poses[0].seconds);
    history.current = since([...earlier, ...poses], HISTORY_S);
    const { movement } = lastOf(poses);
    const next = {
      findings: findingsIn(history.current).slice(0, MOST_FINDINGS),
      pursuing: movement === 'pursuit' || movement === 'catchUp',
    };
    setSaid((before) => (JSON.stringify(before) === JSON.stringify(next) ? before : next));
  }, []);

  const batch = useSharedValue<Pose[]>([]);
  useAnimatedReaction(
    () => pose.get(),
    (now) => {
      const poses = batch.get();
      const gapS = poses.length > 0 ? now.seconds - poses[poses.length - 1].seconds : Infinity;
      if (gapS > 0 && gapS < 0.8 / HISTORY_HZ) return;
      // A pose that is no later than the last belongs to a paused or reset clock, and is read at once.
      const all = gapS > 0 ? [...poses, now] : [now];
      const due = gapS <= 0 || gapS === Infinity || now.seconds - all[0].seconds >= EVERY_S;
      if (due) scheduleOnRN(read, all);
      batch.set(due ? [now] : all);
    },
  );

  return describeFindings(said.findings) || t(said.pursuing ? 'model.phase.pursuit' : 'model.phase.fixation');
}
