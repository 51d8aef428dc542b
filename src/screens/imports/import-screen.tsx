import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ImportScreen(
  _props: StaticScreenProps<{ kind: 'members' | 'sites' }>,
): ReactElement {
  return <View />;
}
