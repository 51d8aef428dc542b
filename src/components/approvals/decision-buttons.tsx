import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRefusal } from '@/api/errors';
import type { ApprovalRead } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ErrorNotice } from '@/components/ui/error-notice';
import { useApproveItems } from '@/hooks/approvals/use-approve-items';
import {
  isRightAfterDecision,
  resetDecisionState,
  useDecisionState,
} from '@/hooks/approvals/use-decide-approval';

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
            resetDecisionState(item.id);
            navigation.navigate('PeriodLock');
          }}
        />
      )}
      <ButtonRow>
        <Button
          label={t('approvals.reject')}
          accessibilityLabel={t('approvals.rejectItem', subject)}
          variant="secondary"
          size="small"
          isDisabled={isSending}
          onPress={() => {
            onReject(item);
          }}
        />
        <Button
          label={t('approvals.approve')}
          accessibilityLabel={t('approvals.approveItem', subject)}
          size="small"
          isBusy={isSending}
          onPress={() => {
            if (!isRightAfterDecision()) {
              approval.mutate([item]);
            }
          }}
        />
      </ButtonRow>
    </>
  );
}
