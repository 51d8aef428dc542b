import { createReceiptReading, getReceiptReading, type ReceiptReadingRead } from '@/api/generated';
import { SECOND_MS } from '@/lib/durations';

const POLL_INTERVAL_MS = 600;
const READING_TIMEOUT_MS = 20 * SECOND_MS;

/**
 * Starts a reading and polls it until it ends. Resolves to null when a call fails, when
 * `cancelSignal` aborts, or after `READING_TIMEOUT_MS`: the worker then types the fields.
 */
export async function readReceipt(
  receiptKey: string,
  cancelSignal: AbortSignal,
): Promise<ReceiptReadingRead | null> {
  const controller = new AbortController();
  const { signal } = controller;
  const abortReading = (): void => {
    controller.abort();
  };
  const timeout = setTimeout(abortReading, READING_TIMEOUT_MS);
  cancelSignal.addEventListener('abort', abortReading);
  try {
    let response = await createReceiptReading({ body: { receiptKey }, signal });
    while (response.data.status === 'pending') {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      response = await getReceiptReading({ path: { id: response.data.id }, signal });
    }
    return response.data;
  } catch {
    return null;
  } finally {
    clearTimeout(timeout);
  }
}
