import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { PunchApproval } from '@/api/generated';
import { ItemHeading } from '@/components/approvals/item-heading';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function PunchSubject({ item }: { item: PunchApproval }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('approvals.openShift')}
        onPress={() => {
          navigation.navigate('ShiftDetail', { shiftId: item.punch.shiftId });
        }}
        className="min-h-11 flex-row items-center gap-2 active:opacity-60"
      >
        <ItemHeading item={item} />
        <Icon name="chevronEnd" color="secondary" />
      </Pressable>
      {item.isPending && item.punch.method === 'system' && (
        <Text variant="paragraph">{t('timesheet.detail.autoClosedHint')}</Text>
      )}
    </>
  );
}
