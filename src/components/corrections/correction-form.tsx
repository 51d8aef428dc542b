import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CorrectionSubject } from '@/components/corrections/correction-subject';
import { SiteField } from '@/components/corrections/site-field';
import { TimeFields } from '@/components/corrections/time-fields';
import { VoidShiftButton } from '@/components/corrections/void-shift-button';
import { DraftNotices } from '@/components/requests/draft-notices';
import { FormScreen } from '@/components/ui/form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { MAX_LONG_TEXT_LENGTH } from '@/constants/text-limits';
import { useMembership } from '@/hooks/account/use-membership';
import { useCorrectionSubmission } from '@/hooks/corrections/use-correction-submission';
import { useFormDraft } from '@/hooks/use-form-draft';
import {
  correctionDraftSchema,
  createCorrectionSchema,
  createFormValues,
} from '@/lib/corrections/correction-form';
import type { CorrectionTarget } from '@/lib/corrections/prefill';
import type { ShiftOwner } from '@/lib/timesheet/shift-owner';

export interface CorrectionFormProps extends CorrectionTarget {
  owner: ShiftOwner;
  /** Tells this form's draft apart from those of other corrections. */
  draftName: string;
}

export function CorrectionForm({
  owner,
  shift,
  prefill,
  draftName,
}: CorrectionFormProps): ReactElement {
  const { t } = useTranslation();
  const { member, organisation, isManager } = useMembership();
  const form = useForm({
    defaultValues: createFormValues(prefill, organisation.timeZone),
    resolver: zodResolver(createCorrectionSchema(t)),
  });
  const draft = useFormDraft(`correction:${draftName}`, form, correctionDraftSchema);
  const { submitCorrection, isSending, error } = useCorrectionSubmission(draft);
  const submitForm = form.handleSubmit((body) =>
    submitCorrection({ ...body, shiftId: shift?.id, memberId: owner.memberId }),
  );
  const isOwn = owner.memberId === member.id;
  const editTitle = t(isOwn ? 'corrections.request' : 'corrections.correct');

  return (
    <FormScreen
      title={shift ? editTitle : t('corrections.add')}
      backIcon="close"
      error={error}
      submit={{
        label: t(isOwn ? 'requests.form.send' : 'corrections.form.apply'),
        isBusy: isSending,
        onPress: () => void submitForm(),
      }}
    >
      <DraftNotices draft={draft} />
      {!isOwn && (
        <Notice
          tone="info"
          icon="info"
          title={t('corrections.form.managerHint', { name: owner.memberName })}
        />
      )}
      {shift ? <CorrectionSubject shift={shift} /> : <SiteField control={form.control} />}
      <TimeFields control={form.control} shiftId={shift?.id} submitError={error} />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('corrections.form.reason')}
        placeholder={t('corrections.form.reasonPlaceholder')}
        hint={isManager && isOwn ? t('corrections.form.managerOwnHint') : undefined}
        multiline
        maxLength={MAX_LONG_TEXT_LENGTH}
      />
      {isOwn && shift?.endAt === null && (
        <Notice
          tone="info"
          icon="info"
          title={t('corrections.form.stillOpen')}
          message={t('corrections.form.stillOpenHint')}
        />
      )}
      {shift && <VoidShiftButton shift={shift} isOwn={isOwn} draft={draft} />}
    </FormScreen>
  );
}
