import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SiteForm } from '@/components/sites/site-form';
import { FormPlaceholder } from '@/components/ui/form-placeholder';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';
import { useSite } from '@/hooks/sites/use-site';

function SiteFormSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock className="mt-6 h-14 rounded-field" />
      <SkeletonBlock className="mt-6 h-14 rounded-field" />
      <SkeletonBlock className="h-72 rounded-card" />
      <SkeletonRows rowCount={2} isGrouped />
    </>
  );
}

function ExistingSiteForm({ siteId }: { siteId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useSite(siteId);
  return query.data ? (
    <SiteForm site={query.data} />
  ) : (
    <FormPlaceholder
      title={t('sites.form.editTitle')}
      backIcon="back"
      query={query}
      skeleton={<SiteFormSkeleton />}
    />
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
