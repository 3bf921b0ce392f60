import { create } from 'zustand';

import { createQueue } from '@/device/queue';

import { NewerDataError } from './format';

/** Something that went wrong with stored data, which the user must hear of. */
export interface Problem {
  kind: 'unreadable' | 'newer' | 'writeFailed';
  /** The name of the row. */
  name: string;
  retry?: () => void;
}

export const useProblems = create<Problem[]>(() => []);

export function clearProblems(matches: (problem: Problem) => boolean): void {
  const problems = useProblems.getState();
  if (problems.some(matches))
    useProblems.setState(
      problems.filter((problem) => !matches(problem)),
      true,
    );
}

export const clearWriteFailure = (name: string): void =>
  clearProblems((problem) => problem.kind === 'writeFailed' && problem.name === name);

export function reportProblem(problem: Problem): void {
  clearProblems(({ kind, name }) => kind === problem.kind && name === problem.name);
  useProblems.setState((problems) => [...problems, problem], true);
}

/**
 * Makes a function that runs `write`, and resolves to whether that went well. A failure is reported, with a way to try
 * again. Calls that come during a write share the next one.
 */
export function createSaver(name: string, write: () => Promise<void>, inTurn = createQueue()): () => Promise<boolean> {
  let next: Promise<boolean> | null = null;
  async function attempt() {
    next = null;
    try {
      await write();
      clearWriteFailure(name);
      return true;
    } catch (error) {
      reportProblem(
        error instanceof NewerDataError ? { kind: 'newer', name } : { kind: 'writeFailed', name, retry: save },
      );
      return false;
    }
  }
  const save = (): Promise<boolean> => (next ??= inTurn(attempt));
  return save;
}
