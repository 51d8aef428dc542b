import type { ReactElement } from 'react';

import { describeError } from '@/api/errors';
import { Notice } from '@/components/ui/notice';

/** Shows why a request failed, or nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  return error ? (
    <Notice tone="danger" icon="error" title={describeError(error)} isAnnounced />
  ) : null;
}
