import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ApprovalRead } from '@/api/generated';
import { ItemHeader } from '@/components/approvals/item-header';
import { ItemSummary } from '@/components/approvals/item-summary';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';

interface SelectableCardProps {
  item: ApprovalRead;
  isSelected: boolean;
  onToggle: (item: ApprovalRead) => void;
}

export function SelectableCard({ item, isSelected, onToggle }: SelectableCardProps): ReactElement {
  const checkmark = (
    <View
      className={clsx(
        'm-1.5 size-8 items-center justify-center rounded-full border-2',
        isSelected ? 'border-accent bg-accent' : 'border-secondary bg-card',
      )}
    >
      {isSelected && <Icon name="check" color="onAccent" />}
    </View>
  );
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => {
        onToggle(item);
      }}
      className="active:opacity-70"
    >
      <Card className={clsx('gap-3 border-2', isSelected ? 'border-foreground' : 'border-card')}>
        <ItemHeader item={item} leading={checkmark} />
        <ItemSummary item={item} />
      </Card>
    </Pressable>
  );
}
