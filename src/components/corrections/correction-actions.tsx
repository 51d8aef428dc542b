import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CorrectionRead } from '@/api/generated';
import { ResendFooter } from '@/components/corrections/resend-footer';
import { WithdrawSheet } from '@/components/requests/withdraw-sheet';
import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { useMembership } from '@/hooks/account/use-membership';

/** A member can withdraw a pending correction or resend a rejected one. A manager can review it. */
export function CorrectionActions({ correction }: { correction: CorrectionRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useMembership();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const isOwn = correction.memberId === member.id;
  return (
    <>
      {correction.status === 'rejected' && isOwn && <ResendFooter correction={correction} />}
      {correction.status === 'pending' && (
        <ScreenFooter>
          {isOwn ? (
            <Button
              label={t('requests.withdrawal.action')}
              variant="secondary"
              onPress={() => {
                setIsWithdrawing(true);
              }}
            />
          ) : (
            <Button
              label={t('timesheet.punch.review')}
              onPress={() => {
                navigation.navigate('ApprovalDetail', { itemId: correction.id });
              }}
            />
          )}
        </ScreenFooter>
      )}
      <WithdrawSheet
        requestId={isWithdrawing ? correction.id : null}
        onClose={() => {
          setIsWithdrawing(false);
        }}
      />
    </>
  );
}
