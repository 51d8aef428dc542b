import { useRef, useState } from 'react';

import { useLocationAccess } from '@/hooks/clock/use-location-access';

export type RationalePurpose = 'clockIn' | 'positionCheck';

interface LocationRationale {
  /** Resolves to true once the system prompt is answered, or to false if the sheet is closed instead. */
  showRationale: (purpose: RationalePurpose) => Promise<boolean>;
  sheetProps: {
    isOpen: boolean;
    purpose: RationalePurpose;
    onClose: () => void;
    onContinue: () => void;
  };
}

export function useLocationRationale(): LocationRationale {
  const { requestAccess } = useLocationAccess();
  const [isOpen, setIsOpen] = useState(false);
  const [purpose, setPurpose] = useState<RationalePurpose>('positionCheck');
  const resolveRef = useRef<((wasPrompted: boolean) => void) | null>(null);

  function showRationale(newPurpose: RationalePurpose): Promise<boolean> {
    setPurpose(newPurpose);
    setIsOpen(true);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }

  function closeSheet(): void {
    setIsOpen(false);
    resolveRef.current?.(false);
    resolveRef.current = null;
  }

  function showPrompt(): void {
    // The button stays pressable while the sheet closes, and the prompt must be requested once.
    const resolve = resolveRef.current;
    resolveRef.current = null;
    setIsOpen(false);
    if (resolve) {
      void requestAccess().finally(() => {
        resolve(true);
      });
    }
  }

  return {
    showRationale,
    sheetProps: { isOpen, purpose, onClose: closeSheet, onContinue: showPrompt },
  };
}
