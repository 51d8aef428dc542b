import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApprovalRead } from '@/api/generated';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { summariseItem } from '@/lib/approvals/item-summary';

export function ItemSummary({ item }: { item: ApprovalRead }): ReactElement {
  const { t } = useTranslation();
  const { titles, subtitle } = summariseItem(item, t, useFormat());
  return (
    <View className={clsx('shrink grow', titles.length > 1 && 'gap-2')}>
      {titles.map((title) => (
        <Text key={title} variant={item.type === 'expense' ? 'title' : 'header'}>
          {title}
        </Text>
      ))}
      <Text variant="caption" color="secondary">
        {subtitle}
      </Text>
    </View>
  );
}
