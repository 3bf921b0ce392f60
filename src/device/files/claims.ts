const held = new Set<string>();

/** Says which files are being worked on, to every open copy of the app. A claim ends with the copy that made it. */
export const claims = {
  /** Runs `job` under a claim on `name`. Resolves to undefined, without running it, if the name is claimed already. */
  async during<T>(name: string, job: () => Promise<T>): Promise<T | undefined> {
    if (held.has(name)) return undefined;
    held.add(name);
    try {
      return await job();
    } finally {
      held.delete(name);
    }
  },
};
