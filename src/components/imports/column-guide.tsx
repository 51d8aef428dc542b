import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupLabel } from '@/components/ui/group-label';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import type { ImportKind } from '@/hooks/imports/use-import-file';

// A header is the same in every language.
const COLUMNS = {
  members: [
    { header: 'email', textKey: 'email', icon: 'mail', isRequired: true },
    { header: 'name', textKey: 'memberName', icon: 'person', isRequired: false },
    { header: 'employee_number', textKey: 'employeeNumber', icon: 'idCard', isRequired: false },
    { header: 'sites', textKey: 'sites', icon: 'site', isRequired: false },
  ],
  sites: [
    { header: 'name', textKey: 'siteName', icon: 'site', isRequired: true },
    { header: 'address', textKey: 'address', icon: 'map', isRequired: true },
    { header: 'lat, lon', textKey: 'centre', icon: 'pin', isRequired: true },
    { header: 'radius_m', textKey: 'radius', icon: 'locate', isRequired: false },
    { header: 'wifi_names', textKey: 'wifiNames', icon: 'wifi', isRequired: false },
  ],
} as const;

export function ColumnGuide({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <GroupLabel>{t('imports.columnsTitle')}</GroupLabel>
      <RowGroup>
        {COLUMNS[kind].map(({ header, textKey, icon, isRequired }) => (
          <ListRow
            key={header}
            title={header}
            subtitle={t(`imports.columns.${textKey}`)}
            leading={<IconTile icon={icon} tone={isRequired ? 'info' : 'neutral'} />}
            chip={isRequired ? { label: t('imports.required'), tone: 'info' } : undefined}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="secondary">
        {t('imports.limits')}
      </Text>
    </>
  );
}
