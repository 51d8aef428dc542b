import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

export interface StackScreenProps {
  title: string;
  backIcon?: 'back' | 'close';
  /** An `IconButton` at the end of the header. */
  action?: ReactNode;
  children: ReactNode;
}

export function StackScreen({
  title,
  backIcon = 'back',
  action,
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center gap-2 px-5 py-2">
        <IconButton
          icon={backIcon}
          label={t('common.back')}
          onPress={() => {
            navigation.goBack();
          }}
        />
        <Text
          role="heading"
          variant="header"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {title}
        </Text>
        <View className="min-w-11">{action}</View>
      </View>
      {children}
    </View>
  );
}
