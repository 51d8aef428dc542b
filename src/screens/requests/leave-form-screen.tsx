import { type StaticScreenProps, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LeaveRequestRead } from '@/api/generated';
import { CameraCapture } from '@/components/requests/camera-capture';
import { DocumentField } from '@/components/requests/document-field';
import { EditedRequest } from '@/components/requests/edited-request';
import { LeaveDateFields } from '@/components/requests/leave-date-fields';
import { OptionTiles } from '@/components/requests/option-tiles';
import { RequestFormFrame } from '@/components/requests/request-form-frame';
import { FormTextField } from '@/components/ui/form-text-field';
import { LEAVE_TYPE_STYLES } from '@/constants/request-styles';
import { MAX_LONG_TEXT_LENGTH } from '@/constants/text-limits';
import { useMembership } from '@/hooks/account/use-membership';
import { useAttachmentPicker } from '@/hooks/requests/use-attachment-picker';
import { useRequestForm } from '@/hooks/requests/use-request-form';
import {
  createLeaveSchema,
  getLeaveFormValues,
  LEAVE_TYPES,
  leaveDraftSchema,
} from '@/lib/requests/leave-form';

function LeaveForm({ leave }: { leave?: LeaveRequestRead }): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const { form, submission } = useRequestForm({
    kind: 'leave',
    request: leave,
    defaultValues: getLeaveFormValues(leave),
    draftSchema: leaveDraftSchema,
    schema: createLeaveSchema(t, organisation),
  });
  const leaveType = useController({ control: form.control, name: 'type' });
  const attachment = useController({ control: form.control, name: 'document' });
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const picker = useAttachmentPicker((file) => {
    attachment.field.onChange(file);
    setIsCameraOpen(false);
  });

  // Going back from the camera returns to the form.
  usePreventRemove(isCameraOpen, () => {
    setIsCameraOpen(false);
  });

  if (isCameraOpen) {
    return (
      <CameraCapture
        title={t('requests.document.title')}
        hint={t('requests.camera.documentHint')}
        picker={picker}
      />
    );
  }
  return (
    <RequestFormFrame submission={submission}>
      <OptionTiles
        label={t('requests.leave.type')}
        options={LEAVE_TYPES.map((value) => ({
          value,
          label: t(`requests.leave.types.${value}`),
          icon: LEAVE_TYPE_STYLES[value].icon,
        }))}
        value={leaveType.field.value}
        onChange={leaveType.field.onChange}
      />
      <LeaveDateFields control={form.control} />
      <FormTextField
        control={form.control}
        name="note"
        label={t('requests.leave.optionalNote')}
        placeholder={t('requests.leave.noteExample')}
        maxLength={MAX_LONG_TEXT_LENGTH}
        multiline
      />
      <DocumentField
        value={attachment.field.value}
        error={attachment.fieldState.error?.message}
        picker={picker}
        onChange={attachment.field.onChange}
        onOpenCamera={() => {
          setIsCameraOpen(true);
        }}
      />
    </RequestFormFrame>
  );
}

export function LeaveFormScreen({
  route,
}: StaticScreenProps<{ requestId?: string }>): ReactElement {
  const { requestId } = route.params;
  if (requestId === undefined) {
    return <LeaveForm />;
  }
  return (
    <EditedRequest
      kind="leave"
      requestId={requestId}
      renderForm={(leave) => <LeaveForm leave={leave} />}
    />
  );
}
