import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '@/api/paging';
import { CorrectionCard } from '@/components/corrections/correction-card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { StackScreen } from '@/components/ui/stack-screen';
import { useCorrections } from '@/hooks/corrections/use-corrections';

export function CorrectionsScreen({
  route,
}: StaticScreenProps<{ memberId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useCorrections(route.params.memberId);
  return (
    <StackScreen title={t('corrections.title')}>
      <QueryList
        query={query}
        items={getPagedItems(query.data)}
        getKey={(correction) => correction.id}
        renderItem={(correction) => <CorrectionCard correction={correction} />}
        empty={
          <EmptyState
            icon="correction"
            title={t('corrections.emptyTitle')}
            message={t('corrections.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
