import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FilterProps } from '@/components/approvals/filter-button';
import { FilterPill } from '@/components/manage/filter-pill';

export function ActiveFilters({ filter: { type, site }, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-2">
      {type && (
        <FilterPill
          label={t(`approvals.filter.types.${type}`)}
          onRemove={() => {
            onChange({ site });
          }}
        />
      )}
      {site && (
        <FilterPill
          label={site.name}
          onRemove={() => {
            onChange({ type });
          }}
        />
      )}
    </View>
  );
}
