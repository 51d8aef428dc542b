import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SitePickerSheet } from '@/components/sites/site-picker-sheet';
import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/choice-row';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { PickerField } from '@/components/ui/picker-field';
import { Sheet } from '@/components/ui/sheet';
import { APPROVAL_TYPE_STYLES, APPROVAL_TYPES } from '@/constants/approval-styles';
import type { ApprovalFilter } from '@/hooks/approvals/use-approvals';

export interface FilterProps {
  filter: ApprovalFilter;
  onChange: (filter: ApprovalFilter) => void;
}

export function FilterButton({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [isPickingSite, setIsPickingSite] = useState(false);
  const closeSheet = (): void => {
    setIsOpen(false);
  };
  return (
    <>
      <IconButton
        icon="filter"
        label={t('approvals.filter.title')}
        variant={(filter.type ?? filter.site) ? 'accent' : 'card'}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t('approvals.filter.title')}>
        <View role="radiogroup" aria-label={t('approvals.filter.type')}>
          {[undefined, ...APPROVAL_TYPES].map((type) => (
            <ChoiceRow
              key={type ?? 'all'}
              choice={{
                value: type,
                label: t(`approvals.filter.types.${type ?? 'all'}`),
                leading: <IconTile {...(type ? APPROVAL_TYPE_STYLES[type] : { icon: 'inbox' })} />,
              }}
              isSelected={filter.type === type}
              onSelect={() => {
                onChange({ ...filter, type });
              }}
            />
          ))}
        </View>
        <PickerField
          label={t('approvals.filter.site')}
          icon="site"
          text={filter.site?.name ?? t('approvals.filter.allSites')}
          hint={t('approvals.filter.siteHint')}
          onPress={() => {
            setIsPickingSite(true);
          }}
        />
        <Button label={t('common.done')} onPress={closeSheet} />
      </Sheet>
      <SitePickerSheet
        isOpen={isPickingSite}
        onClose={() => {
          setIsPickingSite(false);
        }}
        title={t('approvals.filter.site')}
        selectedIds={filter.site ? [filter.site.id] : []}
        onSelect={(site) => {
          onChange({ ...filter, site: site.id === filter.site?.id ? undefined : site });
        }}
      />
    </>
  );
}
