import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function CorrectionDetailScreen(
  _props: StaticScreenProps<{ correctionId: string }>,
): ReactElement {
  return <View />;
}
