import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteListItem } from '@/api/generated';
import { getPagedItems } from '@/api/paging';
import {
  ChoiceSheet,
  type ChoiceSheetProps,
  MAX_UNSEARCHED_CHOICE_COUNT,
} from '@/components/ui/choice-sheet';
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

/** Lists the organisation's active sites, with a search field when there are many. */
export function SitePickerSheet({
  isOpen,
  onClose,
  selectedIds,
  onSelect,
  ...props
}: SitePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useSites({ searchText });
  const sites = getPagedItems(query.data);
  const siteCount = query.data?.pages[0]?.activeCount ?? 0;
  const hasFewSites = siteCount > 0 && siteCount <= MAX_UNSEARCHED_CHOICE_COUNT;

  // A response that arrives while a sheet is open must not replace that sheet with the other.
  const [isCompact, setIsCompact] = useState(hasFewSites);
  if (!isOpen && isCompact !== hasFewSites) {
    setIsCompact(hasFewSites);
  }

  const sheetProps: Omit<ChoiceSheetProps<string>, 'isOpen'> = {
    ...props,
    choices: sites.map((site) => ({
      value: site.id,
      label: site.name,
      subtitle: t('sites.address.text', { address: site.address }),
      leading: <IconTile icon="site" />,
    })),
    selectedValues: selectedIds,
    onSelect: (siteId) => {
      const site = sites.find(({ id }) => id === siteId);
      if (site) {
        onSelect(site);
      }
    },
    onClose: () => {
      onClose();
      setSearchText('');
    },
  };

  return (
    <>
      <ChoiceSheet {...sheetProps} isOpen={isOpen && isCompact} />
      <SearchSheet
        {...sheetProps}
        isOpen={isOpen && !isCompact}
        query={query}
        emptyMessage={t('sites.noneToPick')}
        search={{ label: t('sites.search'), value: searchText, onChangeText: setSearchText }}
      />
    </>
  );
}
