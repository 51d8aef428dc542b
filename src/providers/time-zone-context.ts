import { createContext } from 'react';

export const DEVICE_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The organisation's time zone, or the device's for a user who has no organisation. */
export const TimeZoneContext = createContext(DEVICE_TIME_ZONE);
