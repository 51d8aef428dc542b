import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import type { ApprovalRead } from '@/api/generated';

export interface ItemSelection {
  isActive: boolean;
  /** In queue order, each as it was when selected, so that a later edit is not approved unseen. */
  selectedItems: ApprovalRead[];
  isSelected: (item: ApprovalRead) => boolean;
  toggleItem: (item: ApprovalRead) => void;
  /** Replaces the selection. Null ends selecting. */
  selectItems: (items: ApprovalRead[] | null) => void;
}

/** Android's back button ends selecting. */
export function useItemSelection(queueItems: readonly ApprovalRead[]): ItemSelection {
  const [snapshots, setSnapshots] = useState<ApprovalRead[] | null>(null);
  const snapshotsById = new Map(snapshots?.map((item) => [item.id, item]));
  const selectedItems = queueItems.flatMap(({ id }) => snapshotsById.get(id) ?? []);
  const isActive = snapshots !== null;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isActive || !isFocused) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSnapshots(null);
      return true;
    });
    return () => {
      subscription.remove();
    };
  }, [isActive, isFocused]);

  return {
    isActive,
    selectedItems,
    isSelected: ({ id }) => snapshotsById.has(id),
    toggleItem: (item) => {
      const otherItems = selectedItems.filter(({ id }) => id !== item.id);
      setSnapshots(snapshotsById.has(item.id) ? otherItems : [...otherItems, item]);
    },
    selectItems: setSnapshots,
  };
}
