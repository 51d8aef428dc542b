import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OffsiteRequestRead } from '@/api/generated';
import { EditedRequest } from '@/components/requests/edited-request';
import { FieldRow } from '@/components/requests/field-row';
import { RequestFormFrame } from '@/components/requests/request-form-frame';
import { DateTimeField } from '@/components/ui/date-time-field';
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

  function renderPicker(name: 'date' | 'fromTime' | 'toTime'): ReactElement {
    return (
      <Controller
        control={form.control}
        name={name}
        rules={{ deps: 'toTime' }}
        render={({ field, fieldState }) => (
          <DateTimeField
            label={t(`requests.offsite.${name}`)}
            mode={name === 'date' ? 'date' : 'time'}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    );
  }

  return (
    <RequestFormFrame submission={submission}>
      {renderPicker('date')}
      <FieldRow>
        <View className="flex-1">{renderPicker('fromTime')}</View>
        <View className="flex-1">{renderPicker('toTime')}</View>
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
