import type { ExpenseRead, LeaveRequestRead, OffsiteRequestRead } from '@/api/generated';

interface RequestsByKind {
  offsite: OffsiteRequestRead;
  leave: LeaveRequestRead;
  expense: ExpenseRead;
}

/** The kinds that the Requests tab lists. Corrections belong to the timesheet. */
export type OwnRequestKind = keyof RequestsByKind;

export type RequestOfKind<Kind extends OwnRequestKind> = RequestsByKind[Kind];

export type OwnRequest = RequestOfKind<OwnRequestKind>;

/** The fields that requests of every kind share. */
export type RequestLifecycle = Omit<OwnRequest, 'kind'>;
