import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { FormDraft } from '@/hooks/use-form-draft';
import { useIsOnline } from '@/hooks/use-is-online';

/** Says that a form is kept as a draft while offline, and offers to discard a restored one. */
export function DraftNotices({ draft }: { draft: FormDraft }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="offline"
          title={t('requests.form.offline')}
          message={t('requests.form.offlineHint')}
        />
      )}
      {draft.isRestored && (
        <Notice
          tone="info"
          icon="history"
          title={t('requests.form.draftRestored')}
          message={t('requests.form.draftRestoredHint')}
          actions={[{ label: t('requests.form.discardDraft'), onPress: draft.resetForm }]}
        />
      )}
    </>
  );
}
