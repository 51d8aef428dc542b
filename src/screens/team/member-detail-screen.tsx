import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function MemberDetailScreen(_props: StaticScreenProps<{ memberId: string }>): ReactElement {
  return <View />;
}
