import { create } from 'zustand';

/** The height at the bottom of the focused screen that a toast must not cover. */
export const useToastClearance = create(() => ({ height: 0 }));
