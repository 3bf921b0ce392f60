/** A page cannot keep itself out of a screenshot. */
export async function setScreenPrivate(_hidden: boolean): Promise<void> {}
