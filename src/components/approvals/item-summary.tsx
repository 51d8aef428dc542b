import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApprovalRead } from '@/api/generated';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { summariseItem } from '@/lib/approvals/item-summary';

export function ItemSummary({ item }: { item: ApprovalRead }): ReactElement {
  const { t } = useTranslation();
  const { title, subtitle } = summariseItem(item, t, useFormat());
  return (
    <View className="shrink grow">
      <Text variant={item.type === 'expense' ? 'title' : 'header'}>{title}</Text>
      <Text variant="caption" color="secondary">
        {subtitle}
      </Text>
    </View>
  );
}
