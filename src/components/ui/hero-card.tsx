import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';

import { HERO_GRADIENT } from '@/constants/colors';
import { ColorScope } from '@/providers/color-scope';

/** The accent card for a screen's main figures. Its content has the light palette in both themes. */
export function HeroCard({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <LinearGradient
      colors={HERO_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: 24 }}
    >
      <ColorScope scheme="light" className={clsx('p-5', className)}>
        {children}
      </ColorScope>
    </LinearGradient>
  );
}
