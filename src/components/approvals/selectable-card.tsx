import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ApprovalRead } from '@/api/generated';
import { ItemHeader } from '@/components/approvals/item-header';
import { ItemSubject } from '@/components/approvals/item-subject';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';

interface SelectableCardProps {
  item: ApprovalRead;
  isSelected: boolean;
  onToggle: (item: ApprovalRead) => void;
}

/** The short form of a card, whose header is a checkbox. */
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
    <Card className={clsx('gap-3 border-2', isSelected ? 'border-foreground' : 'border-card')}>
      <Pressable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => {
          onToggle(item);
        }}
        className="-mx-4 -mt-4 px-4 pt-4 active:opacity-60"
      >
        <ItemHeader item={item} leading={checkmark} />
      </Pressable>
      <ItemSubject item={item} />
    </Card>
  );
}
