import { useEffect, useEffectEvent, useState } from 'react';

import type { ReceiptReadingRead } from '@/api/generated';
import { readReceipt } from '@/api/receipt-reading';
import { hasReadValues } from '@/lib/requests/receipt-fill';

export type ReceiptStatus = 'idle' | 'reading' | 'read' | 'failed';

/** Has the server read the receipt with `receiptKey`. A change of the key cancels the reading. */
export function useReceiptReading(
  receiptKey: string | null,
  onRead: (reading: ReceiptReadingRead) => void,
): ReceiptStatus {
  const [result, setResult] = useState<{ receiptKey: string; status: ReceiptStatus }>();
  const applyReading = useEffectEvent(onRead);

  useEffect(() => {
    if (receiptKey === null) {
      return;
    }
    const controller = new AbortController();
    void readReceipt(receiptKey, controller.signal).then((reading) => {
      if (controller.signal.aborted) {
        return;
      }
      if (reading && hasReadValues(reading)) {
        applyReading(reading);
        setResult({ receiptKey, status: 'read' });
      } else {
        setResult({ receiptKey, status: 'failed' });
      }
    });
    return () => {
      controller.abort();
    };
  }, [receiptKey]);

  if (receiptKey === null) {
    return 'idle';
  }
  return result?.receiptKey === receiptKey ? result.status : 'reading';
}
