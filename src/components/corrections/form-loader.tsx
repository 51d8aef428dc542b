import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/api/paging';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';

interface FormLoaderProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactElement;
}

/** Holds back the correction form until `query` has the values that it opens with. */
export function FormLoader<Data>({ query, children }: FormLoaderProps<Data>): ReactElement {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <StackScreen title={t('corrections.detailTitle')} backIcon="close">
      <ScrollBody>
        <QueryPlaceholder query={query} />
      </ScrollBody>
    </StackScreen>
  );
}
