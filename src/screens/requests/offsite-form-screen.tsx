import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function OffsiteFormScreen(
  _props: StaticScreenProps<{ requestId?: string; punchAt?: string }>,
): ReactElement {
  return <View />;
}
