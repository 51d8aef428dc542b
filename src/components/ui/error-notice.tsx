import type { ReactElement } from 'react';

import { describeError } from '@/api/errors';
import { Notice } from '@/components/ui/notice';

interface ErrorNoticeProps {
  error: unknown;
  /** Replaces the description of `error`. */
  message?: string;
}

/** Shows why a request failed, or nothing while `error` is null. */
export function ErrorNotice({ error, message }: ErrorNoticeProps): ReactElement | null {
  return error ? (
    <Notice tone="danger" icon="error" title={message ?? describeError(error)} isAnnounced />
  ) : null;
}
