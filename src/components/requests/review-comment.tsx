import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface ReviewCommentProps {
  comment: string;
  attribution?: string;
}

export function ReviewComment({ comment, attribution }: ReviewCommentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="rounded-tile bg-page px-3 py-2.5">
      <Text variant="paragraph">{t('requests.progress.comment', { comment })}</Text>
      {attribution !== undefined && (
        <Text variant="caption" color="secondary">
          {attribution}
        </Text>
      )}
    </View>
  );
}
