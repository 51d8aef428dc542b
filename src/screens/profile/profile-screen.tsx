import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountRow, MyDataRow } from '@/components/profile/data-rights-rows';
import { IdentityCard } from '@/components/profile/identity-card';
import { PreferencesGroup } from '@/components/profile/preferences-group';
import { SharingRow } from '@/components/profile/sharing-row';
import { SignOutRow } from '@/components/profile/sign-out-row';
import { GroupLabel } from '@/components/ui/group-label';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { QueryBody } from '@/components/ui/query-body';
import { RowGroup } from '@/components/ui/row-group';
import { TabScreen } from '@/components/ui/tab-screen';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/account/use-me';
import { useMembership } from '@/hooks/account/use-membership';
import { useCanUsePasskeys } from '@/hooks/profile/use-can-use-passkeys';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meQuery = useMe();
  const { member } = useMembership();
  const canUsePasskeys = useCanUsePasskeys();

  return (
    <TabScreen title={t('common.tabs.profile')}>
      <QueryBody query={meQuery}>
        {() => (
          <>
            <IdentityCard />
            {member.role === 'admin' && (
              <RowGroup>
                <ListRow
                  leading={<IconTile icon="organisation" tone="warning" />}
                  title={t('profile.organisation.title')}
                  onPress={() => navigation.navigate('OrganisationSettings')}
                />
              </RowGroup>
            )}

            <GroupLabel>{t('profile.groups.privacy')}</GroupLabel>
            <RowGroup>
              <SharingRow />
              <ListRow
                leading={<IconTile icon="privacy" tone="success" />}
                title={t('profile.privacy.row')}
                onPress={() => navigation.navigate('Privacy')}
              />
              <MyDataRow />
            </RowGroup>

            <GroupLabel>{t('profile.groups.preferences')}</GroupLabel>
            <PreferencesGroup />

            <GroupLabel>{t('profile.groups.account')}</GroupLabel>
            <RowGroup>
              {canUsePasskeys && (
                <ListRow
                  leading={<IconTile icon="passkey" tone="success" />}
                  title={t('profile.passkeys.title')}
                  onPress={() => navigation.navigate('Passkeys')}
                />
              )}
              <ListRow
                leading={<IconTile icon="device" tone="info" />}
                title={t('profile.devices.title')}
                onPress={() => navigation.navigate('SignedInDevices')}
              />
              <SignOutRow />
              <DeleteAccountRow />
            </RowGroup>

            <Text variant="caption" color="secondary" className="pt-1 text-center">
              {t('profile.version', { version: Constants.expoConfig?.version ?? '' })}
            </Text>
          </>
        )}
      </QueryBody>
    </TabScreen>
  );
}
