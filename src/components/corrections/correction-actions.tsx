import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CorrectionRead } from '@/api/generated';
import { WithdrawSheet } from '@/components/requests/withdraw-sheet';
import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { useMembership } from '@/hooks/account/use-membership';

export function CorrectionActions({ correction }: { correction: CorrectionRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useMembership();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const { id, shiftId } = correction;
  const isPending = correction.status === 'pending';
  const isOwn = correction.memberId === member.id;
  return (
    <ScreenFooter>
      <View className="flex-row flex-wrap gap-2">
        {isPending && !isOwn && (
          <Button
            label={t('timesheet.punch.review')}
            className="min-w-[48%] grow"
            onPress={() => {
              navigation.navigate('ApprovalDetail', { itemId: id });
            }}
          />
        )}
        {shiftId !== null && (
          <Button
            label={t('corrections.openShift')}
            variant="secondary"
            className="min-w-[48%] grow"
            onPress={() => {
              navigation.navigate('ShiftDetail', { shiftId }, { pop: true });
            }}
          />
        )}
        {isPending && isOwn && (
          <Button
            label={t('requests.withdrawal.action')}
            variant="secondary"
            className="min-w-[48%] grow"
            onPress={() => {
              setIsWithdrawing(true);
            }}
          />
        )}
      </View>
      <WithdrawSheet
        requestId={isWithdrawing ? id : null}
        onClose={() => {
          setIsWithdrawing(false);
        }}
      />
    </ScreenFooter>
  );
}
