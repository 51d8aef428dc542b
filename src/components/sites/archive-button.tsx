import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteRead } from '@/api/generated';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useSetSiteArchived } from '@/hooks/sites/use-set-site-archived';

export function ArchiveButton({ site }: { site: SiteRead }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const archiving = useSetSiteArchived(site.id);

  function closeSheet(): void {
    setIsConfirming(false);
    archiving.reset();
  }

  return (
    <>
      {!site.archived && (
        <IconButton
          icon="archive"
          label={t('sites.archive.action')}
          onPress={() => {
            setIsConfirming(true);
          }}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={closeSheet}
        title={t('sites.archive.confirmTitle', { name: site.name })}
        message={t('sites.archive.confirmMessage')}
        confirmLabel={t('sites.archive.confirm')}
        isDestructive
        isBusy={archiving.isPending}
        error={archiving.error}
        onConfirm={() => {
          archiving.mutate(true, { onSuccess: closeSheet });
        }}
      />
    </>
  );
}
