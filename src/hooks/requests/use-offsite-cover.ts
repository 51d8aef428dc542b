import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OffsiteRequestRead } from '@/api/generated';
import { getPagedItems } from '@/api/paging';
import { useOwnRequests } from '@/hooks/requests/use-own-requests';
import { useFormat } from '@/hooks/use-format';

export interface OffsiteCover {
  /** The approved request whose window holds the instant, or else the pending one. */
  request: OffsiteRequestRead | undefined;
  /** Opens `request`, or a prefilled form when there is none. */
  action: { label: string; onPress: () => void };
}

export function useOffsiteCover(at: string): OffsiteCover {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDate, formatTime } = useFormat();
  const time = formatTime(at);
  const requests = getPagedItems(useOwnRequests('offsite').data).filter(
    ({ date, fromTime, toTime }) => date === getDate(at) && fromTime <= time && time <= toTime,
  );
  const request =
    requests.find(({ status }) => status === 'approved') ??
    requests.find(({ status }) => status === 'pending');

  function openRequest(): void {
    if (request) {
      navigation.navigate('RequestDetail', { kind: 'offsite', requestId: request.id });
    } else {
      navigation.navigate('OffsiteForm', { punchAt: at });
    }
  }

  const label = t(request ? 'clock.offsite.view' : 'clock.offsite.request');
  return { request, action: { label, onPress: openRequest } };
}
