import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeField } from '@/components/auth/code-field';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FormScreen } from '@/components/ui/form-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { useCodeEntry } from '@/hooks/auth/use-code-entry';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormat } from '@/hooks/use-format';
import { formatBase60 } from '@/lib/auth/time-text';

function WaitNotice({ remainingSeconds }: { remainingSeconds: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormat();
  useAnnouncement(t('auth.code.locked'));
  return (
    <StackScreen title={t('auth.signIn.title')}>
      <ScrollBody>
        <EmptyState
          icon="hourglass"
          title={t('auth.code.locked')}
          message={t('auth.code.waitTime', {
            time: formatDuration(Math.ceil(remainingSeconds / 60)),
          })}
          action={{
            label: t('auth.code.backToSignIn'),
            variant: 'secondary',
            onPress: () => navigation.goBack(),
          }}
        />
      </ScrollBody>
    </StackScreen>
  );
}

export function SignInCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const entry = useCodeEntry(email);
  const canResend = entry.resendSeconds === 0;
  if (entry.lockSeconds > 0) return <WaitNotice remainingSeconds={entry.lockSeconds} />;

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
        <Text variant="paragraph" color="secondary">
          {t('auth.code.message')}
        </Text>
        <Text variant="strong">{email}</Text>
      </View>
      <CodeField code={entry.code} error={entry.codeError} onChangeText={entry.changeCode} />
      <Button
        label={
          canResend
            ? t('auth.code.resend')
            : t('auth.code.resendIn', { time: formatBase60(entry.resendSeconds) })
        }
        icon="retry"
        variant="plain"
        size="small"
        isBusy={entry.isResending}
        isDisabled={!canResend}
        onPress={entry.resendCode}
      />
    </FormScreen>
  );
}
