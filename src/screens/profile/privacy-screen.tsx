import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountRow, MyDataRow } from '@/components/profile/data-rights-rows';
import { FactRow } from '@/components/profile/fact-row';
import { GroupLabel } from '@/components/ui/group-label';
import { HeroCard } from '@/components/ui/hero-card';
import { Icon } from '@/components/ui/icon';
import { RowGroup } from '@/components/ui/row-group';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { useMembership } from '@/hooks/account/use-membership';

const FACT_GROUPS = [
  {
    label: 'storedGroup',
    facts: [
      { name: 'account', icon: 'person', tone: 'neutral' },
      { name: 'punches', icon: 'clock', tone: 'success' },
      { name: 'wifi', icon: 'wifi', tone: 'info' },
      { name: 'coordinates', icon: 'liveLocation', tone: 'warning' },
      { name: 'requests', icon: 'document', tone: 'leave' },
    ],
  },
  {
    label: 'audienceGroup',
    facts: [
      { name: 'managers', icon: 'role', tone: 'info' },
      { name: 'colleagues', icon: 'people', tone: 'leave' },
      { name: 'crashReports', icon: 'warning', tone: 'neutral' },
    ],
  },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();

  return (
    <StackScreen title={t('profile.privacy.title')}>
      <ScrollBody>
        <HeroCard className="gap-2">
          <Icon name="privacy" size={32} />
          <Text variant="heading">{t('profile.privacy.headline')}</Text>
          <Text variant="paragraph">{t('profile.privacy.summary')}</Text>
        </HeroCard>
        {FACT_GROUPS.map(({ label, facts }) => (
          <Fragment key={label}>
            <GroupLabel>{t(`profile.privacy.${label}`)}</GroupLabel>
            <RowGroup>
              {facts.map(({ name, ...tile }) => (
                <FactRow
                  key={name}
                  {...tile}
                  title={t(`profile.privacy.${name}.title`, { organisation: organisation.name })}
                  body={t(`profile.privacy.${name}.body`)}
                />
              ))}
            </RowGroup>
          </Fragment>
        ))}
        <GroupLabel>{t('profile.privacy.controlGroup')}</GroupLabel>
        <RowGroup>
          <MyDataRow />
          <DeleteAccountRow />
        </RowGroup>
      </ScrollBody>
    </StackScreen>
  );
}
