import type { ReactElement } from 'react';
import { View } from 'react-native';

export function RequestsScreen(): ReactElement {
  return <View />;
}
