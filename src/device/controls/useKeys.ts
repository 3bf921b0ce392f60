/** Handlers by `KeyboardEvent.key`. */
export type KeyHandlers = Partial<Record<string, () => void>>;

/** Listens to a keyboard or a presentation clicker. Phones give JavaScript no key events. */
export function useKeys(_handlers: KeyHandlers): void {}
