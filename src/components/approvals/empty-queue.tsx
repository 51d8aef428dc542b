import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

interface EmptyQueueProps {
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function EmptyQueue({ isFiltered, onClearFilter }: EmptyQueueProps): ReactElement {
  const { t } = useTranslation();
  return isFiltered ? (
    <EmptyState
      icon="filter"
      title={t('approvals.noMatch.title')}
      message={t('approvals.noMatch.message')}
      action={{ label: t('approvals.filter.clear'), onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      icon="checkAll"
      title={t('approvals.empty.title')}
      message={t('approvals.empty.message')}
    />
  );
}
