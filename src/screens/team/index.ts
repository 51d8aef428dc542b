import { MemberDetailScreen } from '@/screens/team/member-detail-screen';

export const teamScreens = { MemberDetail: MemberDetailScreen };
