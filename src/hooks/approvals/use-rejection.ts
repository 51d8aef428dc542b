import { useState } from 'react';

import type { ApprovalRead } from '@/api/generated';

export interface Rejection {
  /** The item as it was when Reject was pressed. It outlasts the sheet's closing animation. */
  item: ApprovalRead | null;
  isOpen: boolean;
  openSheet: (item: ApprovalRead) => void;
  closeSheet: () => void;
}

/** Holds the reject sheet's state above the cards, since a rejected item's card unmounts. */
export function useRejection(): Rejection {
  const [item, setItem] = useState<ApprovalRead | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  return {
    item,
    isOpen,
    openSheet: (rejectedItem) => {
      setItem(rejectedItem);
      setIsOpen(true);
    },
    closeSheet: () => {
      setIsOpen(false);
    },
  };
}
