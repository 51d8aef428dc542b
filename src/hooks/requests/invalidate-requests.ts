import { invalidateOperations } from '@/api/query-client';

/** Invalidates every query that shows a request. */
export function invalidateRequests(): void {
  void invalidateOperations(
    'listOffsiteRequests',
    'getOffsiteRequest',
    'listLeaveRequests',
    'getLeaveRequest',
    'listExpenses',
    'getExpense',
    'getExpenseTotals',
    'listCorrections',
    'getCorrection',
    'listShifts',
    'getShift',
    'listUnresolvedItems',
  );
}
