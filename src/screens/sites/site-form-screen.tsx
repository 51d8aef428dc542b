import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SiteForm } from '@/components/sites/site-form';
import { FormPlaceholder } from '@/components/ui/form-placeholder';
import { useSite } from '@/hooks/sites/use-site';

function ExistingSiteForm({ siteId }: { siteId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useSite(siteId);
  return query.data ? (
    <SiteForm site={query.data} />
  ) : (
    <FormPlaceholder title={t('sites.form.editTitle')} backIcon="back" query={query} />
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
