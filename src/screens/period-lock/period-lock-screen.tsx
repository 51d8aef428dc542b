import type { ReactElement } from 'react';
import { View } from 'react-native';

export function PeriodLockScreen(): ReactElement {
  return <View />;
}
