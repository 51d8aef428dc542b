import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError, getRefusal } from '@/api/errors';
import type { QueryState } from '@/api/paging';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton, SkeletonRows } from '@/components/ui/skeleton';
import { useAnnouncement } from '@/hooks/use-announcement';

interface QueryPlaceholderProps {
  query: QueryState;
  skeleton?: ReactNode;
}

/** Stands where the content of a query without data would be: its skeleton, or its error. */
export function QueryPlaceholder({ query, skeleton }: QueryPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(
    query.error ? `${t('common.loadFailed')}. ${describeError(query.error)}` : undefined,
  );
  if (!query.error) {
    return <Skeleton>{skeleton ?? <SkeletonRows />}</Skeleton>;
  }
  return (
    <EmptyState
      icon={getRefusal(query.error) ? 'error' : 'offline'}
      title={t('common.loadFailed')}
      message={describeError(query.error)}
      action={{
        label: t('common.retry'),
        icon: 'retry',
        variant: 'secondary',
        onPress: () => void query.refetch(),
      }}
    />
  );
}
