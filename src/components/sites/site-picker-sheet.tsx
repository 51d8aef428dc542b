import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteListItem } from '@/api/generated';
import { getPagedItems } from '@/api/paging';
import { IconTile } from '@/components/ui/icon-tile';
import { SearchSheet } from '@/components/ui/search-sheet';
import type { SheetProps } from '@/components/ui/sheet';
import { useSites } from '@/hooks/sites/use-sites';

interface SitePickerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  selectedIds: readonly string[];
  /** Keeps the sheet open after a choice; `onSelect` then toggles the site. */
  isMultiple?: boolean;
  onSelect: (site: SiteListItem) => void;
}

/** Lets a manager search all of the organisation's active sites. */
export function SitePickerSheet({
  selectedIds,
  onSelect,
  ...sheetProps
}: SitePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useSites({ searchText, isEnabled: sheetProps.isOpen });
  const sites = getPagedItems(query.data);
  return (
    <SearchSheet
      {...sheetProps}
      onClose={() => {
        sheetProps.onClose();
        setSearchText('');
      }}
      query={query}
      emptyMessage={t('sites.noneToPick')}
      search={{ label: t('sites.search'), value: searchText, onChangeText: setSearchText }}
      choices={sites.map((site) => ({
        value: site.id,
        label: site.name,
        subtitle: t('sites.address.text', { address: site.address }),
        leading: <IconTile icon="site" />,
      }))}
      selectedValues={selectedIds}
      onSelect={(siteId) => {
        const site = sites.find(({ id }) => id === siteId);
        if (site) {
          onSelect(site);
        }
      }}
    />
  );
}
