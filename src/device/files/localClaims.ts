/** Says which files are being worked on, to every open copy of the app. A claim ends with the copy that made it. */
export interface Claims {
  /** Runs `job` under a claim on `name`, once nobody else has one. */
  during<T>(name: string, job: () => Promise<T>): Promise<T>;
  /** Like `during`, but does nothing if the name is claimed already. */
  ifFree(name: string, job: () => Promise<unknown>): Promise<unknown>;
}

/** Claims that only this copy of the app knows of. */
export function createLocalClaims(): Claims {
  const held = new Map<string, Promise<unknown>>();
  async function during<T>(name: string, job: () => Promise<T>): Promise<T> {
    while (held.has(name)) await held.get(name)!.catch(() => {});
    const work = job().finally(() => held.delete(name));
    held.set(name, work);
    return work;
  }
  return { during, ifFree: async (name, job) => held.has(name) || during(name, job) };
}
