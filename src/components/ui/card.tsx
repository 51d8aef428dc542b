import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { SHADOWS } from '@/constants/colors';

interface CardProps {
  /** Makes the whole card a button. Such a card must hold no other control. */
  onPress?: () => void;
  className?: string;
  children: ReactNode;
}

export function Card({ onPress, className, children }: CardProps): ReactElement {
  const cardClass = clsx('rounded-card bg-card p-4', className);
  if (onPress) {
    return (
      <Pressable
        role="button"
        onPress={onPress}
        style={SHADOWS.card}
        className={clsx(cardClass, 'active:opacity-70')}
      >
        {children}
      </Pressable>
    );
  }
  return (
    <View style={SHADOWS.card} className={cardClass}>
      {children}
    </View>
  );
}
