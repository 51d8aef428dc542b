import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { useApprovalCount } from '@/hooks/approvals/use-approval-count';
import { ApprovalsSection } from '@/screens/approvals/approvals-section';
import { SitesSection } from '@/screens/sites/sites-section';
import { TeamSection } from '@/screens/team/team-section';

const SECTIONS = { approvals: ApprovalsSection, team: TeamSection, sites: SitesSection };

type ManageScreenProps = StaticScreenProps<{ section: keyof typeof SECTIONS } | undefined>;

export function ManageScreen({ route }: ManageScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useApprovalCount();
  const selectedSection = route.params?.section ?? 'approvals';
  const Section = SECTIONS[selectedSection];
  return (
    <Section
      title={t('common.tabs.manage')}
      toolbar={
        <SegmentedControl
          label={t('common.tabs.manage')}
          value={selectedSection}
          onChange={(section) => {
            navigation.navigate('Tabs', { screen: 'Manage', params: { section } });
          }}
          options={[
            {
              value: 'approvals',
              label:
                count > 0
                  ? t('common.manage.approvalsWithCount', { count })
                  : t('common.manage.approvals'),
            },
            { value: 'team', label: t('common.manage.team') },
            { value: 'sites', label: t('common.manage.sites') },
          ]}
        />
      }
    />
  );
}
