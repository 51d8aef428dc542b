import { useNavigation } from '@react-navigation/native';

import type { NotificationRead } from '@/api/generated';
import { useMarkNotificationRead } from '@/hooks/inbox/use-notifications';

/** The device's own reminder has only a `kind`. */
export type NotificationTarget =
  | Pick<NotificationRead, 'id' | 'kind' | 'subjectType' | 'subjectId'>
  | { id?: undefined; kind: 'long_shift' };

/** Returns a function that marks a notification as read and shows its subject. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const markRead = useMarkNotificationRead();

  return (target) => {
    if (target.id !== undefined) {
      markRead.mutate(target.id);
    }
    if (target.kind === 'long_shift') {
      navigation.navigate('Tabs', { screen: 'Clock' }, { pop: true });
      return;
    }
    const { kind, subjectType, subjectId } = target;
    if (kind === 'request_submitted') {
      navigation.navigate('ApprovalDetail', { itemId: subjectId });
    } else if (subjectType === 'shift') {
      navigation.navigate('ShiftDetail', { shiftId: subjectId });
    } else if (subjectType === 'member') {
      navigation.navigate('MemberDetail', { memberId: subjectId });
    } else if (subjectType === 'correction') {
      navigation.navigate('CorrectionDetail', { correctionId: subjectId });
    } else {
      navigation.navigate('RequestDetail', { kind: subjectType, requestId: subjectId });
    }
  };
}
