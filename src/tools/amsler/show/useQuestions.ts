import { useEffect, useState } from 'react';

import type { StageLog } from '@/capture/stageLog';
import { speaker } from '@/device/speaker';
import type { Key } from '@/i18n/language';
import { speak } from '@/i18n/speech';
import type { Eye } from '@/optics/eye';

const QUESTIONS = ['dot', 'corners', 'missing', 'straight', 'moving', 'where'] as const;

interface Asking {
  /** Null before the first and after the last. */
  question: Key | null;
  /** Goes on or back by one, and says it. */
  step(by: 1 | -1): void;
  stop(): void;
}

/** What the person is told and then asked, one at a time and in the standard order. No answer is taken. */
export function useQuestions(eye: Eye, log: StageLog): Asking {
  const keys: Key[] = [`amsler.ask.cover.${eye}`, ...QUESTIONS.map((name) => `amsler.ask.${name}` as const)];
  const [index, setIndex] = useState(-1);
  useEffect(() => {
    void speaker.loadVoices();
    return speaker.hush;
  }, []);

  function goTo(next: number) {
    const key = keys[next];
    setIndex(key ? next : -1);
    if (!key) return speaker.hush();
    speak({ key });
    log.add({ type: 'cue', atS: log.nowMs() / 1000, cue: { key } });
  }

  return { question: keys[index] ?? null, step: (by) => goTo(index + by), stop: () => goTo(-1) };
}
