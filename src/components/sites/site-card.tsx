import { useNavigation } from '@react-navigation/native';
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
  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={() => {
        navigation.navigate('SiteForm', { siteId: site.id });
      }}
    >
      <View className="self-start">
        {site.archived ? <IconTile icon="archive" isRound /> : <ZoneTile />}
      </View>
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {site.name}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {t('sites.address.text', { address: site.address })}
        </Text>
        <View className="flex-row flex-wrap gap-1.5 pt-2">
          <SiteChips site={site} />
        </View>
      </View>
      <Icon name="chevronEnd" color="secondary" />
    </Card>
  );
}
