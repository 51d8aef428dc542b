import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ExportScreen(): ReactElement {
  return <View />;
}
