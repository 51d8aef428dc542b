import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnresolvedItem } from '@/api/generated';
import { Initials } from '@/components/ui/initials';
import { ListRow } from '@/components/ui/list-row';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/details';

const TONES = {
  open_shift: 'info',
  flagged_shift: 'warning',
  pending_correction: 'neutral',
} as const;

export function UnresolvedRow({ item }: { item: UnresolvedItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  return (
    <ListRow
      leading={<Initials name={item.memberName} />}
      title={item.memberName}
      subtitle={joinDetails(formatDate(item.date), item.siteName)}
      chip={{
        label: t(`periodLock.unresolved.${item.type}`),
        tone: TONES[item.type],
      }}
      onPress={() => {
        if (item.type === 'pending_correction') {
          navigation.navigate('ApprovalDetail', { itemId: item.id });
        } else {
          navigation.navigate('ShiftDetail', { shiftId: item.id });
        }
      }}
    />
  );
}
