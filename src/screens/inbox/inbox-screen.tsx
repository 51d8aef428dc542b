import type { ReactElement } from 'react';
import { View } from 'react-native';

export function InboxScreen(): ReactElement {
  return <View />;
}
