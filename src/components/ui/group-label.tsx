import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';

export function GroupLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="overline" color="secondary" className="pt-2">
      {children}
    </Text>
  );
}
