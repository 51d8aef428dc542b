export const periodLock = {} as const;
