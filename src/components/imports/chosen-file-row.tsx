import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';

interface ChosenFileRowProps {
  name: string;
  isApplying: boolean;
  onRemove: () => void;
}

export function ChosenFileRow({ name, isApplying, onRemove }: ChosenFileRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        title={name}
        subtitle={t('imports.notImported')}
        leading={<IconTile icon="document" />}
        trailing={
          <IconButton
            icon="close"
            variant="control"
            label={t('imports.removeFile')}
            isDisabled={isApplying}
            onPress={onRemove}
          />
        }
      />
    </RowGroup>
  );
}
