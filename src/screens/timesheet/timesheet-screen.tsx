import type { ReactElement } from 'react';
import { View } from 'react-native';

export function TimesheetScreen(): ReactElement {
  return <View />;
}
