import type {
  ExpenseRead,
  FileRead,
  LeaveRequestRead,
  OffsiteRequestRead,
  ReceiptReadingRead,
} from '@/api/generated';
import type { RequestLifecycle } from '@/lib/requests/own-request';

const PENDING_LIFECYCLE: RequestLifecycle = {
  id: 'request-1',
  memberId: 'member-1',
  status: 'pending',
  version: 1,
  createdAt: '2027-01-05T09:30:00Z',
  reviewerId: null,
  reviewerName: null,
  reviewComment: null,
  decidedAt: null,
};

export const REJECTION = {
  status: 'rejected',
  reviewerId: 'member-2',
  reviewerName: 'Daniel Okafor',
  reviewComment: 'Stocktake that week.',
  decidedAt: '2027-01-06T10:00:00Z',
} as const;

export function buildFile(overrides: Partial<FileRead> = {}): FileRead {
  return {
    key: 'file-1',
    name: 'photo.jpg',
    contentType: 'image/jpeg',
    sizeBytes: 200_000,
    ...overrides,
  };
}

export function buildOffsiteRequest(
  overrides: Partial<OffsiteRequestRead> = {},
): OffsiteRequestRead {
  return {
    ...PENDING_LIFECYCLE,
    kind: 'offsite',
    date: '2027-01-12',
    fromTime: '09:00',
    toTime: '13:00',
    place: 'Harbour warehouse',
    reason: 'Collecting equipment',
    ...overrides,
  };
}

export function buildLeaveRequest(overrides: Partial<LeaveRequestRead> = {}): LeaveRequestRead {
  return {
    ...PENDING_LIFECYCLE,
    kind: 'leave',
    type: 'annual',
    startDate: '2027-02-15',
    endDate: '2027-02-19',
    days: 5,
    note: null,
    documentKey: null,
    document: null,
    ...overrides,
  };
}

export function buildExpense(overrides: Partial<ExpenseRead> = {}): ExpenseRead {
  return {
    ...PENDING_LIFECYCLE,
    kind: 'expense',
    receiptKey: 'file-1',
    receipt: buildFile(),
    merchant: 'Café Central',
    spentOn: '2027-01-05',
    total: '42.50',
    currency: 'EUR',
    category: 'meals',
    ocrConfidence: null,
    ...overrides,
  };
}

export function buildReceiptReading(
  overrides: Partial<ReceiptReadingRead> = {},
): ReceiptReadingRead {
  return {
    id: 'reading-1',
    status: 'done',
    merchant: null,
    date: null,
    total: null,
    currency: null,
    confidence: null,
    unsureFields: [],
    ...overrides,
  };
}
