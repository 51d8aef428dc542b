import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { ZoneRings } from '@/components/ui/zone-rings';
import type { IconName } from '@/constants/icons';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-3 pb-6 pt-12">
      <ZoneRings icon={icon} />
      <Text role="heading" variant="heading" className="max-w-72 pt-5 text-center">
        {title}
      </Text>
      <Text variant="paragraph" color="secondary" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-4" />}
    </View>
  );
}
