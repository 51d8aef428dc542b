import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showFieldErrors } from '@/api/field-errors';
import { OWN_NAME_FIELD_PROPS } from '@/components/auth/own-name-field-props';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FormTextField } from '@/components/ui/form-text-field';
import { showToast } from '@/components/ui/toast';
import { useUpdateMe } from '@/hooks/profile/use-update-me';
import { createOwnNameSchema } from '@/lib/auth/name-schemas';

export function NameForm({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const updateMe = useUpdateMe();
  const form = useForm({
    defaultValues: { name },
    resolver: zodResolver(z.object({ name: createOwnNameSchema(t) })),
  });

  const submitForm = form.handleSubmit((values) =>
    updateMe.mutate(values, {
      onSuccess: () => {
        showToast(t('profile.name.saved'));
        onClose();
      },
      onError: (error) => showFieldErrors(error, form.setError),
    }),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.yourName')}
        hint={t('profile.name.hint')}
        {...OWN_NAME_FIELD_PROPS}
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorNotice error={updateMe.error} />
      <Button label={t('common.save')} isBusy={updateMe.isPending} onPress={submitForm} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );
}
