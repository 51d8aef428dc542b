import { useMembership } from '@/hooks/account/use-membership';
import { useClockView } from '@/hooks/clock/use-clock';
import { useLocationAccess } from '@/hooks/clock/use-location-access';
import { isSharingPosition } from '@/lib/clock/clock-view';
import { canReadLocation } from '@/lib/clock/location-access';

export function useIsSharing(): boolean {
  const { member } = useMembership();
  const view = useClockView();
  const { access } = useLocationAccess();
  return canReadLocation(access) && isSharingPosition(member, view);
}
