import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FilterProps } from '@/components/approvals/filter-button';
import { Button } from '@/components/ui/button';

/** One pill for each filter that is set. Pressing a pill removes its filter. */
export function ActiveFilters({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const labels = {
    type: filter.type && t(`approvals.filter.types.${filter.type}`),
    site: filter.site?.name,
  };
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(labels).map(
        ([name, label]) =>
          label !== undefined && (
            <Button
              key={name}
              label={label}
              accessibilityLabel={t('approvals.filter.remove', { label })}
              icon="close"
              variant="inverse"
              size="pill"
              className="max-w-full"
              onPress={() => {
                onChange({ ...filter, [name]: undefined });
              }}
            />
          ),
      )}
    </View>
  );
}
