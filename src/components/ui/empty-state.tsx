import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { ZoneRings } from '@/components/ui/zone-rings';
import type { IconName } from '@/constants/icons';

const MAX_TITLE_WIDTH = 288;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="items-center gap-2 px-3 pb-6 pt-12">
      <ZoneRings icon={icon} />
      <Text
        role="heading"
        variant="heading"
        className="pt-5 text-center"
        style={{ maxWidth: MAX_TITLE_WIDTH * fontScale }}
      >
        {title}
      </Text>
      <Text variant="paragraph" color="secondary" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-4" />}
    </View>
  );
}
