import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArchivedSitesLink } from '@/components/sites/archived-sites-link';
import { NoActiveSites } from '@/components/sites/no-active-sites';
import { SiteList } from '@/components/sites/site-list';
import { FirstInvitationCard } from '@/components/team/first-invitation-card';
import { IconButton } from '@/components/ui/icon-button';
import { TabScreen, type TabSectionProps } from '@/components/ui/tab-screen';
import { Text } from '@/components/ui/text';
import { useMembership } from '@/hooks/account/use-membership';
import { useSites } from '@/hooks/sites/use-sites';

export function SitesSection(props: TabSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useMembership();
  const siteCount = useSites().data?.pages[0]?.activeCount;

  function openForm(): void {
    // The first site includes its creator, who can then try clocking in.
    navigation.navigate('SiteForm', { defaultMemberIds: siteCount === 0 ? [member.id] : [] });
  }

  function openImport(): void {
    navigation.navigate('Import', { kind: 'sites' });
  }

  return (
    <TabScreen
      {...props}
      actions={
        <>
          <IconButton icon="upload" label={t('sites.import')} onPress={openImport} />
          <IconButton
            icon="add"
            variant="accent"
            label={t('sites.form.newTitle')}
            onPress={openForm}
          />
        </>
      }
    >
      <SiteList
        footer={siteCount === 1 && <FirstInvitationCard />}
        renderSummary={({ activeCount, archivedCount }) => (
          <View className="-my-2 -me-4 min-h-11 flex-row flex-wrap content-center items-center justify-between">
            <Text role="heading" variant="overline" color="secondary">
              {t('sites.siteCount', { count: activeCount })}
            </Text>
            {archivedCount > 0 && <ArchivedSitesLink count={archivedCount} />}
          </View>
        )}
        renderEmpty={({ archivedCount }) => (
          <NoActiveSites archivedCount={archivedCount} onAdd={openForm} onImport={openImport} />
        )}
      />
    </TabScreen>
  );
}
