import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ApprovalDetailScreen(_props: StaticScreenProps<{ itemId: string }>): ReactElement {
  return <View />;
}
