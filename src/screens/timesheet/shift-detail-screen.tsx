import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ShiftDetailScreen(_props: StaticScreenProps<{ shiftId: string }>): ReactElement {
  return <View />;
}
