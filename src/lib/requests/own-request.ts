import type { ExpenseRead, LeaveRequestRead, OffsiteRequestRead } from '@/api/generated';

/** A request that the Requests tab lists. Corrections belong to the timesheet. */
export type OwnRequest = OffsiteRequestRead | LeaveRequestRead | ExpenseRead;

export type OwnRequestKind = OwnRequest['kind'];

export type RequestOfKind<Kind extends OwnRequestKind> = Extract<OwnRequest, { kind: Kind }>;

/** The fields that requests of every kind share. */
export type RequestLifecycle = Omit<OwnRequest, 'kind'>;
