import { isAxiosError } from 'axios';
import { z } from 'zod';

import { i18n } from '@/locales/i18n';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).nullish(),
  details: z.record(z.string(), z.string()).optional(),
});

export type Refusal = z.infer<typeof errorBodySchema> & { status: number };

/** Returns the API's own error response, or null for a network failure or a proxy's response. */
export function getRefusal(error: unknown): Refusal | null {
  if (!isAxiosError(error) || !error.response) {
    return null;
  }
  const body = errorBodySchema.safeParse(error.response.data).data;
  return body ? { ...body, status: error.response.status } : null;
}

/** Returns the text that tells the user why a request failed. */
export function describeError(error: unknown): string {
  return (
    getRefusal(error)?.message ??
    i18n.t(isAxiosError(error) ? 'common.unreachable' : 'common.unexpectedError')
  );
}
