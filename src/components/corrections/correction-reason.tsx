import type { ReactElement } from 'react';

import type { CorrectionRead } from '@/api/generated';
import { ReviewComment } from '@/components/requests/review-comment';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/details';

/** Renders nothing once an account purge has erased the reason. */
export function CorrectionReason({
  correction: { reason, authorName, createdAt },
}: {
  correction: CorrectionRead;
}): ReactElement | null {
  const { formatDateTime } = useFormat();
  const attribution = joinDetails(authorName, formatDateTime(createdAt));
  return reason ? <ReviewComment comment={reason} attribution={attribution} /> : null;
}
