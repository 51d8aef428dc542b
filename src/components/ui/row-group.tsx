import { clsx } from 'clsx';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a grouped card, so that a virtualised list can draw the card row by row. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactElement {
  return (
    <View
      className={clsx(
        'bg-card px-4',
        isFirst && 'rounded-t-card pt-1',
        isLast && 'rounded-b-card pb-1',
      )}
    >
      {!isFirst && <View className="h-px bg-border" />}
      {children}
    </View>
  );
}

/** A card of rows with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}
