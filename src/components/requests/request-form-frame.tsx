import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/form-screen';
import { Notice } from '@/components/ui/notice';
import type { RequestSubmission } from '@/hooks/requests/use-request-form';
import { useIsOnline } from '@/hooks/use-is-online';

interface RequestFormFrameProps {
  submission: RequestSubmission;
  children: ReactNode;
}

/** The title, draft and offline notices, and send button around a request form's fields. */
export function RequestFormFrame({ submission, children }: RequestFormFrameProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { kind, isEdit, draft, isSending, error, submitForm } = submission;
  return (
    <FormScreen
      title={t(`requests.${kind}.${isEdit ? 'editTitle' : 'newTitle'}`)}
      backIcon="close"
      error={error}
      submit={{
        label: t(isEdit ? 'requests.form.save' : 'requests.form.send'),
        isBusy: isSending,
        onPress: () => void submitForm(),
      }}
    >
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
      {children}
    </FormScreen>
  );
}
