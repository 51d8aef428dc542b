import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';

/** The queue is oldest first, so a punch comes before the off-site request that explains it. */
export function PendingCoverNotice({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="info"
      icon="pin"
      title={t('approvals.pendingCover.title')}
      message={t('approvals.pendingCover.message')}
      actions={[
        {
          label: t('approvals.pendingCover.action'),
          onPress: () =>
            navigation.dispatch(StackActions.push('ApprovalDetail', { itemId: requestId })),
        },
      ]}
    />
  );
}
