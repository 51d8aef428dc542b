import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { PunchApproval } from '@/api/generated';
import { ItemSummary } from '@/components/approvals/item-summary';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';

export function PunchSubject({ item }: { item: PunchApproval }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shiftId } = item.punch;
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('approvals.openShift')}
        onPress={() => {
          navigation.navigate('ShiftDetail', { shiftId });
        }}
        className="min-h-11 flex-row items-center gap-2 active:opacity-60"
      >
        <ItemSummary item={item} />
        <Icon name="chevronEnd" color="secondary" />
      </Pressable>
      {item.isPending && !item.isOwn && item.punch.method === 'system' && (
        <Notice
          tone="warning"
          icon="timer"
          title={t('timesheet.detail.autoClosed')}
          message={t('approvals.autoClosedHint')}
          actions={[
            {
              label: t('approvals.offer.confirm'),
              onPress: () => {
                navigation.navigate('CorrectionForm', { shiftId });
              },
            },
          ]}
        />
      )}
    </>
  );
}
