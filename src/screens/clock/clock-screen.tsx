import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { PunchFeedback } from '@/components/clock/punch-feedback';
import { RefusedPunches } from '@/components/clock/refused-punches';
import { SiteClock } from '@/components/clock/site-clock';
import { InboxButton } from '@/components/inbox/inbox-button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryBody } from '@/components/ui/query-body';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { TabScreen } from '@/components/ui/tab-screen';
import { useMembership } from '@/hooks/account/use-membership';
import { useClockQuery, useClockView } from '@/hooks/clock/use-clock';
import { useSelectedSite } from '@/hooks/clock/use-selected-site';

/** The height of the header, the skeleton's other blocks and the tab bar. */
const HEIGHT_AROUND_MAP = 400;

function ClockSkeleton(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <>
      <View style={{ height: height - HEIGHT_AROUND_MAP }}>
        <SkeletonBlock className="flex-1 rounded-panel" />
      </View>
      <SkeletonBlock className="h-8 w-3/5 rounded-full" />
      <SkeletonBlock className="h-4 w-2/5 rounded-full" />
      <SkeletonBlock className="h-[68px] rounded-hero" />
    </>
  );
}

function NoSiteState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useMembership();
  const { refetch, isFetching } = useClockQuery();
  if (isManager) {
    return (
      <EmptyState
        icon="addSite"
        title={t('clock.noSite.managerTitle')}
        message={t('clock.noSite.managerMessage')}
        action={{
          label: t('clock.noSite.openSites'),
          onPress: () => {
            navigation.navigate('Tabs', { screen: 'Manage', params: { section: 'sites' } });
          },
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="pin"
      title={t('clock.noSite.title')}
      message={t('clock.noSite.message')}
      action={{
        label: t('clock.noSite.checkAgain'),
        icon: 'retry',
        variant: 'secondary',
        isBusy: isFetching,
        onPress: () => void refetch(),
      }}
    />
  );
}

export function ClockScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useClockQuery();
  const view = useClockView();
  const sites = query.data?.sites ?? [];
  const selection = useSelectedSite(sites, view?.runningShift ?? null);

  if (view && selection) {
    return <SiteClock view={view} sites={sites} selection={selection} />;
  }
  return (
    <TabScreen title={t('common.tabs.clock')} actions={<InboxButton />}>
      <QueryBody query={query} skeleton={<ClockSkeleton />}>
        {() => (
          <>
            <PunchFeedback site={undefined} />
            <RefusedPunches />
            <NoSiteState />
          </>
        )}
      </QueryBody>
    </TabScreen>
  );
}
