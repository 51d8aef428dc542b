import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRefusal } from '@/api/errors';
import type { ApprovalRead } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { useApproveItems } from '@/hooks/approvals/use-approve-items';
import { isRightAfterDecision, useDecisionState } from '@/hooks/approvals/use-decide-approval';

export interface DecisionProps {
  item: ApprovalRead;
  onReject: (item: ApprovalRead) => void;
}

export function DecisionButtons({ item, onReject }: DecisionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const approval = useApproveItems();
  const { isSending, error } = useDecisionState(item.id);
  const subject = { name: item.memberName, type: t(`approvals.types.${item.type}`) };
  return (
    <>
      <ErrorNotice error={error} />
      {getRefusal(error)?.code === 'period_locked' && (
        <Button
          label={t('timesheet.detail.openPeriodLock')}
          icon="unlock"
          variant="secondary"
          size="small"
          onPress={() => {
            navigation.navigate('PeriodLock');
          }}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('approvals.reject')}
          accessibilityLabel={t('approvals.rejectItem', subject)}
          variant="secondary"
          size="small"
          isDisabled={isSending}
          className="min-w-[45%] grow"
          onPress={() => {
            onReject(item);
          }}
        />
        <Button
          label={t('approvals.approve')}
          accessibilityLabel={t('approvals.approveItem', subject)}
          size="small"
          isBusy={isSending}
          className="min-w-[45%] grow"
          onPress={() => {
            if (!isRightAfterDecision()) {
              approval.mutate([item]);
            }
          }}
        />
      </View>
    </>
  );
}
