import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useMembership } from '@/hooks/account/use-membership';
import { isDateLocked } from '@/lib/period-lock';

/** Says whether the hours up to `lastDate` are final, and leads to the period lock. */
export function LockStatusRow({ lastDate }: { lastDate: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lockedThrough } = useMembership().organisation;
  const isLocked = isDateLocked(lastDate, lockedThrough);
  const status = isLocked ? 'locked' : 'unlocked';
  return (
    <RowGroup>
      <ListRow
        title={t(`exports.${status}.title`)}
        subtitle={t(`exports.${status}.detail`)}
        leading={
          <IconTile icon={isLocked ? 'lock' : 'unlock'} tone={isLocked ? 'success' : 'warning'} />
        }
        onPress={() => {
          navigation.navigate('PeriodLock', { preferredDate: lastDate }, { pop: true });
        }}
      />
    </RowGroup>
  );
}
