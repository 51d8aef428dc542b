import { isAxiosError } from 'axios';

import type { CrashReportsAdapter } from '@/adapters/crash-reports';

/**
 * Handles the failure of work that the user did not ask for. A failed request is expected offline
 * and is repeated later; any other error is reported.
 */
export function runUnattended(work: Promise<unknown>, crashReports: CrashReportsAdapter): void {
  work.catch((error: unknown) => {
    if (error instanceof Error && !isAxiosError(error)) {
      crashReports.recordError(error);
    }
  });
}
