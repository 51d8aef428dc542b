import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApprovalRead } from '@/api/generated';
import { Notice } from '@/components/ui/notice';
import { useMembership } from '@/hooks/account/use-membership';

/** An admin can be the only manager, so their notice also offers a way to resolve the item. */
export function OwnItemNotice({ item }: { item: ApprovalRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useMembership().member.role === 'admin';
  const kind = item.type === 'punch' ? 'punch' : 'request';

  function openResolution(): void {
    if (item.type === 'punch') {
      navigation.navigate('CorrectionForm', { shiftId: item.punch.shiftId });
    } else {
      navigation.navigate('Tabs', { screen: 'Manage', params: { section: 'team' } }, { pop: true });
    }
  }

  return (
    <Notice
      tone="neutral"
      icon="hourglass"
      title={t('approvals.own.title')}
      message={t(isAdmin ? `approvals.own.${kind}.message` : 'approvals.own.message')}
      actions={
        isAdmin ? [{ label: t(`approvals.own.${kind}.action`), onPress: openResolution }] : []
      }
    />
  );
}
