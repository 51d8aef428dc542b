import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SiteForm } from '@/components/sites/site-form';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';
import { StackScreen } from '@/components/ui/stack-screen';
import { useSite } from '@/hooks/sites/use-site';

function ExistingSiteForm({ siteId }: { siteId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useSite(siteId);
  if (query.data) {
    return <SiteForm site={query.data} />;
  }
  return (
    <StackScreen title={t('sites.form.editTitle')}>
      <ScrollBody>
        <QueryPlaceholder
          query={query}
          skeleton={
            <>
              <SkeletonBlock className="mt-6 h-14 rounded-field" />
              <SkeletonBlock className="mt-6 h-14 rounded-field" />
              <SkeletonBlock className="h-72 rounded-card" />
              <SkeletonRows rowCount={2} />
            </>
          }
        />
      </ScrollBody>
    </StackScreen>
  );
}

type SiteFormScreenProps = StaticScreenProps<{ siteId?: string; defaultMemberIds?: string[] }>;

export function SiteFormScreen({ route }: SiteFormScreenProps): ReactElement {
  const { siteId, defaultMemberIds } = route.params;
  return siteId ? (
    <ExistingSiteForm siteId={siteId} />
  ) : (
    <SiteForm defaultMemberIds={defaultMemberIds} />
  );
}
