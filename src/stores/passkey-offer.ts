import { create } from 'zustand';

/** True from a sign-in with a code until the user answers the offer of a passkey. */
export const useIsPasskeyOfferDue = create<boolean>(() => false);
