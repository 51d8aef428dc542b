import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OffsiteRequestRead } from '@/api/generated';
import { EditedRequest } from '@/components/requests/edited-request';
import { RequestFormFrame } from '@/components/requests/request-form-frame';
import { FieldRow } from '@/components/ui/field-row';
import { FormDateTimeField } from '@/components/ui/form-date-time-field';
import { FormTextField } from '@/components/ui/form-text-field';
import { Text } from '@/components/ui/text';
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@/constants/text-limits';
import { useRequestForm } from '@/hooks/requests/use-request-form';
import { useFormat } from '@/hooks/use-format';
import {
  createOffsiteSchema,
  DEFAULT_WINDOW,
  offsiteDraftSchema,
  suggestWindow,
} from '@/lib/requests/offsite-form';

interface OffsiteFormProps {
  offsite?: OffsiteRequestRead;
  /** The instant that a new request should cover. */
  punchAt?: string;
}

function OffsiteForm({ offsite, punchAt }: OffsiteFormProps): ReactElement {
  const { t } = useTranslation();
  const { getDate, getToday, formatTime } = useFormat();
  const punchWindow = punchAt
    ? { date: getDate(punchAt), ...suggestWindow(formatTime(punchAt)) }
    : undefined;
  const { form, submission } = useRequestForm({
    kind: 'offsite',
    request: offsite,
    draftName: punchWindow?.date,
    defaultValues: offsite
      ? offsiteDraftSchema.parse(offsite)
      : { date: getToday(), ...DEFAULT_WINDOW, ...punchWindow, place: '', reason: '' },
    draftSchema: offsiteDraftSchema,
    schema: createOffsiteSchema(t),
  });

  return (
    <RequestFormFrame submission={submission}>
      <FormDateTimeField
        control={form.control}
        name="date"
        label={t('requests.offsite.date')}
        mode="date"
      />
      <FieldRow>
        <FormDateTimeField
          control={form.control}
          name="fromTime"
          label={t('requests.offsite.fromTime')}
          dependentName="toTime"
          mode="time"
          className="flex-1"
        />
        <FormDateTimeField
          control={form.control}
          name="toTime"
          label={t('requests.offsite.toTime')}
          mode="time"
          className="flex-1"
        />
      </FieldRow>
      <Text variant="caption" color="secondary">
        {t('requests.offsite.coverHint')}
      </Text>
      <FormTextField
        control={form.control}
        name="place"
        label={t('requests.offsite.place')}
        placeholder={t('requests.offsite.placeExample')}
        icon="pin"
        isWrapping
        maxLength={MAX_SHORT_TEXT_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => {
          form.setFocus('reason');
        }}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('requests.offsite.reason')}
        placeholder={t('requests.offsite.reasonExample')}
        maxLength={MAX_LONG_TEXT_LENGTH}
        multiline
      />
    </RequestFormFrame>
  );
}

export function OffsiteFormScreen({
  route,
}: StaticScreenProps<{ requestId?: string; punchAt?: string }>): ReactElement {
  const { requestId, punchAt } = route.params;
  if (requestId === undefined) {
    return <OffsiteForm punchAt={punchAt} />;
  }
  return (
    <EditedRequest
      kind="offsite"
      requestId={requestId}
      renderForm={(offsite) => <OffsiteForm offsite={offsite} />}
    />
  );
}
