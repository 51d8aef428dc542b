import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function CorrectionFormScreen(
  _props: StaticScreenProps<{
    shiftId?: string;
    refusedPunch?: {
      kind: 'in' | 'out' | 'break_start' | 'break_end';
      at: string;
      siteId?: string;
    };
  }>,
): ReactElement {
  return <View />;
}
