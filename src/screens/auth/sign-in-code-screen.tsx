import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeField } from '@/components/auth/code-field';
import { CodeLockoutView } from '@/components/auth/code-lockout-view';
import { Button } from '@/components/ui/button';
import { FormScreen } from '@/components/ui/form-screen';
import { Text } from '@/components/ui/text';
import { useCodeEntry } from '@/hooks/auth/use-code-entry';
import { useHasShortLines } from '@/hooks/use-has-short-lines';
import { formatBase60 } from '@/lib/auth/time-text';

export function SignInCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const entry = useCodeEntry(email);
  const hasShortLines = useHasShortLines();
  if (entry.lockSeconds > 0) return <CodeLockoutView remainingSeconds={entry.lockSeconds} />;

  const explanation = (
    <>
      <Text variant="paragraph" color="secondary">
        {t('auth.code.message')}
      </Text>
      <Text variant="strong">{email}</Text>
    </>
  );

  return (
    <FormScreen
      title={t('auth.signIn.title')}
      error={entry.requestError}
      submit={{
        label: t('auth.code.submit'),
        isBusy: entry.isVerifying,
        onPress: () => entry.submitCode(entry.code),
      }}
    >
      <View className="gap-2 py-3">
        <Text role="heading" variant="title">
          {t('auth.code.title')}
        </Text>
        {!hasShortLines && explanation}
      </View>
      <CodeField code={entry.code} error={entry.codeError} onChangeText={entry.changeCode} />
      {entry.resendSeconds > 0 ? (
        <Text variant="paragraph" color="secondary" isTabular className="py-3.5 text-center">
          {t('auth.code.resendIn', { time: formatBase60(entry.resendSeconds) })}
        </Text>
      ) : (
        <Button
          label={t('auth.code.resend')}
          icon="retry"
          variant="plain"
          size="small"
          isBusy={entry.isResending}
          onPress={entry.resendCode}
        />
      )}
      {/* Above the boxes, it would push them and their error off the screen. */}
      {hasShortLines && explanation}
    </FormScreen>
  );
}
