import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemberSiteRead } from '@/api/generated';
import { FilterPill } from '@/components/manage/filter-pill';
import { SitePickerSheet } from '@/components/sites/site-picker-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';

interface TeamSearchProps {
  text: string;
  site: MemberSiteRead | undefined;
  onTextChange: (text: string) => void;
  onSiteChange: (site: MemberSiteRead | undefined) => void;
}

export function TeamSearch({
  text,
  site,
  onTextChange,
  onSiteChange,
}: TeamSearchProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <View className="flex-row items-center gap-2">
        <SearchField
          label={t('team.board.search')}
          value={text}
          onChangeText={onTextChange}
          className="flex-1"
        />
        <IconButton
          icon="filter"
          variant={site ? 'accent' : 'card'}
          label={t('team.board.filterBySite')}
          onPress={() => {
            setIsPickerOpen(true);
          }}
        />
      </View>
      {site && (
        <FilterPill
          label={site.name}
          onRemove={() => {
            onSiteChange(undefined);
          }}
        />
      )}
      <SitePickerSheet
        isOpen={isPickerOpen}
        onClose={() => {
          setIsPickerOpen(false);
        }}
        title={t('team.board.filterBySite')}
        selectedIds={site ? [site.id] : []}
        onSelect={onSiteChange}
      />
    </>
  );
}
