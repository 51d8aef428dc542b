import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function SiteFormScreen(_props: StaticScreenProps<{ siteId?: string }>): ReactElement {
  return <View />;
}
