import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroScreen } from '@/components/auth/hero-screen';
import { SignOutButton } from '@/components/auth/sign-out-button';
import { UnrecordedPunchesNotice } from '@/components/auth/unrecorded-punches-notice';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useMe } from '@/hooks/account/use-me';
import { useLastOrganisation } from '@/hooks/auth/use-last-organisation';

export function NoInvitationView({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meQuery = useMe();
  const { name: organisation } = useLastOrganisation();

  async function checkInvitations(): Promise<void> {
    const { data: me, error } = await meQuery.refetch();
    if (error) {
      showErrorToast(error);
    } else if (me?.invitations.length === 0) {
      showToast(t('auth.welcome.noInvitation'), 'info');
    }
  }

  return (
    <HeroScreen
      title={
        organisation ? t('auth.welcome.removedTitle', { organisation }) : t('auth.welcome.title')
      }
      message={t(organisation ? 'auth.welcome.removedMessage' : 'auth.welcome.message')}
    >
      <UnrecordedPunchesNotice />
      <Button
        label={t('auth.welcome.createOrganisation')}
        className="mt-2"
        onPress={() => navigation.navigate('CreateOrganisation')}
      />
      <ListRow
        leading={<IconTile icon="mail" tone="info" />}
        title={t('auth.welcome.expectingInvitation')}
        subtitle={t('auth.welcome.askManager', { email })}
      />
      <Button
        label={t('auth.welcome.checkInvitations')}
        variant="secondary"
        isBusy={meQuery.isFetching}
        onPress={checkInvitations}
      />
      <SignOutButton />
    </HeroScreen>
  );
}
