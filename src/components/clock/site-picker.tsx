import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FIXED_TEXT_PROPS } from '@/components/clock/fixed-text';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { SelectSheet } from '@/components/ui/select-sheet';
import { Text } from '@/components/ui/text';
import { SHADOWS } from '@/constants/colors';
import { useFormat } from '@/hooks/use-format';
import { isolateText } from '@/lib/bidi';
import type { ClockSite } from '@/lib/clock/clock-view';

const CARD_CLASS =
  'min-h-14 flex-1 flex-row items-center gap-2 rounded-card border border-border bg-card px-4 py-2';

interface SitePickerProps {
  sites: ClockSite[];
  site: ClockSite | undefined;
  siteName: string;
  onSelect: (siteId: string) => void;
}

export function SitePicker({ sites, site, siteName, onSelect }: SitePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const summary = (
    <View className="flex-1">
      <Text variant="rowTitle" numberOfLines={1} {...FIXED_TEXT_PROPS}>
        {siteName}
      </Text>
      <Text variant="caption" color="secondary" numberOfLines={1} {...FIXED_TEXT_PROPS}>
        {site
          ? t('clock.site.summary', { address: site.address, radius: formatDistance(site.radiusM) })
          : t('clock.site.unassigned')}
      </Text>
    </View>
  );

  if (sites.every(({ id }) => id === site?.id)) {
    return (
      <View style={SHADOWS.floating} className={CARD_CLASS}>
        {summary}
      </View>
    );
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('clock.site.change', { name: siteName })}
        onPress={() => {
          setIsOpen(true);
        }}
        style={SHADOWS.floating}
        className={`${CARD_CLASS} active:opacity-80`}
      >
        {summary}
        <Icon name="chevronUpDown" color="secondary" />
      </Pressable>
      <SelectSheet
        isOpen={isOpen}
        onClose={() => {
          setIsOpen(false);
        }}
        title={t('clock.site.pickerTitle')}
        choices={sites.map(({ id, name, address }) => ({
          value: id,
          label: name,
          subtitle: isolateText(address),
          leading: <IconTile icon="site" />,
        }))}
        selectedValues={site ? [site.id] : []}
        onSelect={onSelect}
      />
    </>
  );
}
