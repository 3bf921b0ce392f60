import { create } from 'zustand';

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

export function reportProblem(problem: Problem): void {
  clearProblems(({ kind, name }) => kind === problem.kind && name === problem.name);
  useProblems.setState((problems) => [...problems, problem], true);
}
