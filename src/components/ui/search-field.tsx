import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { useHasShortLines } from '@/hooks/use-has-short-lines';

const MAX_SEARCH_LENGTH = 100;

export interface SearchFieldProps {
  /** Also the placeholder, where it fits. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const hasShortLines = useHasShortLines();
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={hasShortLines ? t('common.search') : props.label}
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <View className="-me-3">
            <IconButton
              icon="close"
              variant="plain"
              label={t('common.clearSearch')}
              onPress={() => {
                props.onChangeText('');
              }}
            />
          </View>
        )
      }
    />
  );
}
