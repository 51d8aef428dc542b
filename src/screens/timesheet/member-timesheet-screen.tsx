import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function MemberTimesheetScreen(
  _props: StaticScreenProps<{ memberId: string; memberName: string }>,
): ReactElement {
  return <View />;
}
