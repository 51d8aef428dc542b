import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SiteListItem } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useHasNarrowRows } from '@/hooks/use-has-narrow-rows';
import { useHasShortLines } from '@/hooks/use-has-short-lines';

function ZoneTile(): ReactElement {
  return (
    <View className="size-11 items-center justify-center rounded-full bg-accent/30">
      <View className="size-8 items-center justify-center rounded-full bg-accent">
        <Icon name="site" size={18} color="onAccent" />
      </View>
    </View>
  );
}

function SiteChips({ site }: { site: SiteListItem }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const count = site.memberCount;
  if (site.archived) {
    return <Chip tone="neutral" label={t('sites.archive.chip')} />;
  }
  return (
    <>
      {count > 0 ? (
        <Chip tone="leave" label={t('sites.memberCount', { count })} />
      ) : (
        <Chip tone="warning" label={t('sites.noMembers')} />
      )}
      <Chip tone="neutral" label={formatDistance(site.radiusM)} />
      {site.wifiNames.length + site.networkIps.length > 0 && (
        <Chip tone="info" label={t('sites.wifi.chip')} />
      )}
    </>
  );
}

export function SiteCard({ site }: { site: SiteListItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNarrowRows = useHasNarrowRows();
  const hasShortLines = useHasShortLines();
  // Three chips need a narrow card's whole width. An archived site has one.
  const areChipsIndented = site.archived ? !hasShortLines : !hasNarrowRows;
  const tile = site.archived ? <IconTile icon="archive" isRound /> : <ZoneTile />;
  return (
    <Card
      className="gap-2"
      onPress={() => {
        navigation.navigate('SiteForm', { siteId: site.id });
      }}
    >
      <View className="flex-row items-center gap-3">
        {!hasShortLines && tile}
        <View className="flex-1">
          <Text variant="strong">{site.name}</Text>
          <Text variant="caption" color="secondary">
            {t('sites.address.text', { address: site.address })}
          </Text>
        </View>
        {!hasShortLines && <Icon name="chevronEnd" color="secondary" />}
      </View>
      <View className={clsx('flex-row flex-wrap gap-1.5', areChipsIndented && 'ps-14')}>
        <SiteChips site={site} />
      </View>
    </Card>
  );
}
