import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { SiteSummary } from '@/components/clock/site-summary';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { SelectSheet } from '@/components/ui/select-sheet';
import { SHADOWS } from '@/constants/colors';
import type { SiteSelection } from '@/hooks/clock/use-selected-site';
import { isolateText } from '@/lib/bidi';
import type { ClockSite } from '@/lib/clock/clock-view';

const CARD_CLASS =
  'min-h-14 flex-1 flex-row items-center gap-2 rounded-card border border-border bg-card px-4 py-2';

export interface SitePickerProps {
  sites: ClockSite[];
  selection: SiteSelection;
}

export function SitePicker({
  sites,
  selection: { site, siteName, selectSite },
}: SitePickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const summary = <SiteSummary site={site} siteName={siteName} />;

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
        onSelect={selectSite}
      />
    </>
  );
}
