import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function RequestDetailScreen(
  _props: StaticScreenProps<{ kind: 'offsite' | 'leave' | 'expense'; requestId: string }>,
): ReactElement {
  return <View />;
}
