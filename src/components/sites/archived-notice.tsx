import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { showErrorToast } from '@/components/ui/toast';
import { useSetSiteArchived } from '@/hooks/sites/use-set-site-archived';

export function ArchivedNotice({ siteId }: { siteId: string }): ReactElement {
  const { t } = useTranslation();
  const { mutate: setArchived } = useSetSiteArchived(siteId);

  function restoreSite(): void {
    setArchived(false, { onError: showErrorToast });
  }

  return (
    <Notice
      tone="warning"
      icon="archive"
      title={t('sites.archive.noticeTitle')}
      message={t('sites.archive.noticeMessage')}
      actions={[{ label: t('sites.archive.restore'), onPress: restoreSite }]}
    />
  );
}
