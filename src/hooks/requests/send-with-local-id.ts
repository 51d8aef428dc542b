import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { OwnRequestKind } from '@/lib/requests/own-request';
import { useDrafts } from '@/stores/drafts';

const attemptSchema = z.object({ bodyJson: z.string(), localId: z.string() });

/**
 * Calls `sendRequest` with a `localId` for `body`. A send that timed out may have been stored, so
 * the id is kept with the drafts until a send succeeds, and the server recognises a repeat by it.
 */
export async function sendWithLocalId<Result>(
  kind: OwnRequestKind | 'correction',
  body: object,
  sendRequest: (localId: string) => Promise<Result>,
): Promise<Result> {
  const draftKey = `attempt:${kind}`;
  const bodyJson = JSON.stringify(body);
  const lastAttempt = attemptSchema.safeParse(useDrafts.getState()[draftKey]).data;
  const localId = lastAttempt?.bodyJson === bodyJson ? lastAttempt.localId : randomUUID();
  useDrafts.setState({ [draftKey]: { bodyJson, localId } });
  const result = await sendRequest(localId);
  useDrafts.setState({ [draftKey]: undefined });
  return result;
}
