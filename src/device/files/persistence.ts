/** Asks that stored data never be cleared to make room, and resolves to whether that is so. A phone never clears it. */
export const requestPersistence = async (): Promise<boolean> => true;
