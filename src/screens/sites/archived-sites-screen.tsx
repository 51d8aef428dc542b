import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SiteList } from '@/components/sites/site-list';
import { EmptyState } from '@/components/ui/empty-state';
import { StackScreen } from '@/components/ui/stack-screen';

export function ArchivedSitesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('sites.archive.listTitle')}>
      <SiteList
        isArchived
        renderEmpty={() => (
          <EmptyState
            icon="archive"
            title={t('sites.archive.emptyTitle')}
            message={t('sites.archive.emptyMessage')}
          />
        )}
      />
    </StackScreen>
  );
}
