import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftNotices } from '@/components/requests/draft-notices';
import { FormScreen } from '@/components/ui/form-screen';
import { Notice } from '@/components/ui/notice';
import { STATUS_STYLES } from '@/constants/request-styles';
import type { RequestSubmission } from '@/hooks/requests/use-request-form';

interface RequestFormFrameProps {
  submission: RequestSubmission;
  children: ReactNode;
}

/** The title, draft and offline notices, and send button around a request form's fields. */
export function RequestFormFrame({ submission, children }: RequestFormFrameProps): ReactElement {
  const { t } = useTranslation();
  const { kind, isEdit, rejectedRequest, draft, isSending, error, submitForm } = submission;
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
      <DraftNotices draft={draft} />
      {rejectedRequest && (
        <Notice
          {...STATUS_STYLES.rejected}
          title={t('requests.progress.rejected', { name: rejectedRequest.reviewerName ?? '' })}
          message={rejectedRequest.reviewComment}
        />
      )}
      {children}
    </FormScreen>
  );
}
