import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getRefusal } from '@/api/errors';
import { showFieldErrors } from '@/api/field-errors';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { useRequestCode } from '@/hooks/auth/use-request-code';
import { useHasShortLines } from '@/hooks/use-has-short-lines';

export function EmailForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasShortLines = useHasShortLines();
  const codeRequest = useRequestCode();
  const refusal = getRefusal(codeRequest.error);
  const schema = z.object({
    email: z.string().trim().regex(z.regexes.unicodeEmail, t('auth.signIn.emailInvalid')),
  });
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '' },
  });

  const sendCode = handleSubmit(({ email }) =>
    codeRequest.mutate(email, {
      onSuccess: () => navigation.navigate('SignInCode', { email }),
      onError: (error) => showFieldErrors(error, setError),
    }),
  );
  const enterLatestCode = handleSubmit(({ email }) => navigation.navigate('SignInCode', { email }));
  const latestCodeAction = { label: t('auth.signIn.enterLatestCode'), onPress: enterLatestCode };

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('auth.signIn.email')}
        icon="mail"
        placeholder={hasShortLines ? undefined : 'name@example.com'}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => sendCode()}
        className="pb-2"
      />
      {refusal?.status === 429 ? (
        <Notice
          tone="warning"
          icon="hourglass"
          title={refusal.message}
          actions={refusal.code === 'too_many_codes' ? [latestCodeAction] : []}
          isAnnounced
        />
      ) : (
        <ErrorNotice error={refusal?.fields ? null : codeRequest.error} />
      )}
      <Button label={t('auth.signIn.sendCode')} isBusy={codeRequest.isPending} onPress={sendCode} />
    </>
  );
}
