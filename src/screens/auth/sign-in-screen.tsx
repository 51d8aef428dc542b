import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmailForm } from '@/components/auth/email-form';
import { HeroScreen } from '@/components/auth/hero-screen';
import { PasskeyButton } from '@/components/auth/passkey-button';
import { Text } from '@/components/ui/text';
import { useCanUsePasskeys } from '@/hooks/profile/use-can-use-passkeys';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const canUsePasskeys = useCanUsePasskeys();
  return (
    <HeroScreen
      headline={
        <View>
          <Text variant="title">{t('auth.signIn.headline')}</Text>
          <Text variant="title" color="accent">
            {t('auth.signIn.headlineAccent')}
          </Text>
        </View>
      }
      title={t('auth.signIn.title')}
      message={t('auth.signIn.message')}
    >
      <EmailForm />
      {canUsePasskeys && <PasskeyButton />}
    </HeroScreen>
  );
}
