import { useIsManager } from '@/hooks/account/use-membership';
import { FormerMembersScreen } from '@/screens/team/former-members-screen';
import { InviteMemberScreen } from '@/screens/team/invite-member-screen';
import { LiveMapScreen } from '@/screens/team/live-map-screen';
import { MemberDetailScreen } from '@/screens/team/member-detail-screen';

/** The condition closes these screens when their viewer is demoted. */
export const teamScreens = {
  FormerMembers: { screen: FormerMembersScreen, if: useIsManager },
  InviteMember: { screen: InviteMemberScreen, if: useIsManager },
  LiveMap: { screen: LiveMapScreen, if: useIsManager },
  MemberDetail: { screen: MemberDetailScreen, if: useIsManager },
};
