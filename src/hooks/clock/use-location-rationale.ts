import { useRef, useState } from 'react';

import { useLocationAccess } from '@/hooks/clock/use-location-access';

interface LocationRationale {
  /** Runs `action` at once, or after the rationale and the system prompt, whatever its answer. */
  runAfterPrompt: (action: () => void) => void;
  sheetProps: { isOpen: boolean; onClose: () => void; onContinue: () => void };
}

export function useLocationRationale(): LocationRationale {
  const { access, requestAccess } = useLocationAccess();
  const [isOpen, setIsOpen] = useState(false);
  const pendingActionRef = useRef<(() => void) | null>(null);

  function runAfterPrompt(action: () => void): void {
    if (access === 'undetermined') {
      pendingActionRef.current = action;
      setIsOpen(true);
    } else {
      action();
    }
  }

  function showPrompt(): void {
    // The button stays pressable while the sheet closes, and the action must run once.
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    setIsOpen(false);
    if (action) {
      void requestAccess().finally(action);
    }
  }

  return {
    runAfterPrompt,
    sheetProps: {
      isOpen,
      onClose: () => {
        setIsOpen(false);
      },
      onContinue: showPrompt,
    },
  };
}
