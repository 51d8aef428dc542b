import type { QueryKey } from '@tanstack/react-query';

import * as api from '@/api/generated';
import * as queries from '@/api/generated/@tanstack/react-query.gen';
import type { OwnRequestKind, RequestOfKind } from '@/lib/requests/own-request';

export interface RequestBodies {
  offsite: api.OffsiteRequestCreate;
  leave: api.LeaveRequestCreate;
  expense: api.ExpenseCreate;
}

export interface RequestPage<Kind extends OwnRequestKind> {
  items: RequestOfKind<Kind>[];
  nextCursor: string | null;
}

type Operation<Options, Data> = (
  options: Options & { signal?: AbortSignal },
) => Promise<{ data: Data }>;

interface IdPath {
  path: { id: string };
}

interface RequestOperations<Kind extends OwnRequestKind> {
  listRequests: Operation<{ query: { cursor: string | null } }, RequestPage<Kind>>;
  getRequest: Operation<IdPath, RequestOfKind<Kind>>;
  createRequest: Operation<{ body: RequestBodies[Kind] }, RequestOfKind<Kind>>;
  updateRequest: Operation<IdPath & { body: RequestBodies[Kind] }, RequestOfKind<Kind>>;
  getListKey: () => QueryKey;
  getRequestKey: (options: IdPath) => QueryKey;
}

/** The generated operations of each kind under common names, so that one hook serves all three. */
export const REQUEST_OPERATIONS: { [Kind in OwnRequestKind]: RequestOperations<Kind> } = {
  offsite: {
    listRequests: api.listOffsiteRequests<true>,
    getRequest: api.getOffsiteRequest<true>,
    createRequest: api.createOffsiteRequest<true>,
    updateRequest: api.updateOffsiteRequest<true>,
    getListKey: queries.listOffsiteRequestsInfiniteQueryKey,
    getRequestKey: queries.getOffsiteRequestQueryKey,
  },
  leave: {
    listRequests: api.listLeaveRequests<true>,
    getRequest: api.getLeaveRequest<true>,
    createRequest: api.createLeaveRequest<true>,
    updateRequest: api.updateLeaveRequest<true>,
    getListKey: queries.listLeaveRequestsInfiniteQueryKey,
    getRequestKey: queries.getLeaveRequestQueryKey,
  },
  expense: {
    listRequests: api.listExpenses<true>,
    getRequest: api.getExpense<true>,
    createRequest: api.createExpense<true>,
    updateRequest: api.updateExpense<true>,
    getListKey: queries.listExpensesInfiniteQueryKey,
    getRequestKey: queries.getExpenseQueryKey,
  },
};
