import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberDetails } from '@/components/team/member-details';
import { QueryBody } from '@/components/ui/query-body';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/skeleton';
import { StackScreen } from '@/components/ui/stack-screen';
import { useMember } from '@/hooks/team/use-member';

export function MemberDetailScreen({
  route,
}: StaticScreenProps<{ memberId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useMember(route.params.memberId);
  const isInvited = query.data?.status === 'invited';

  return (
    <StackScreen title={t(isInvited ? 'team.member.invitationTitle' : 'team.member.title')}>
      <QueryBody
        query={query}
        skeleton={
          <>
            <SkeletonBlock className="h-52 rounded-card" />
            <SkeletonRows isGrouped />
          </>
        }
      >
        {(member) => <MemberDetails member={member} />}
      </QueryBody>
    </StackScreen>
  );
}
