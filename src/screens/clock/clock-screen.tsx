import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ClockScreen(): ReactElement {
  return <View />;
}
