import type { ReactElement } from 'react';

import type { MemberDetailRead } from '@/api/generated';
import { DeletionNotice } from '@/components/team/deletion-notice';
import { EmployeeNumberRow } from '@/components/team/employee-number-row';
import { MemberHeader } from '@/components/team/member-header';
import { MemberRoleRow } from '@/components/team/member-role-row';
import { MemberSitesRow } from '@/components/team/member-sites-row';
import { MemberTimesheetRow } from '@/components/team/member-timesheet-row';
import { RemoveMemberRow } from '@/components/team/remove-member-row';
import { ResendInvitationButton } from '@/components/team/resend-invitation-button';
import { RowGroup } from '@/components/ui/row-group';
import { useMembership } from '@/hooks/account/use-membership';

export function MemberDetails({ member }: { member: MemberDetailRead }): ReactElement {
  const viewer = useMembership().member;
  const isInvited = member.status === 'invited';
  const isRemoved = member.status === 'removed';
  const canManage = viewer.role === 'admin' || member.role === 'worker';

  return (
    <>
      <MemberHeader member={member} />
      {member.purgeAt && <DeletionNotice purgeAt={member.purgeAt} />}
      {isInvited && canManage && <ResendInvitationButton member={member} />}
      {!isInvited && (
        <RowGroup>
          <MemberTimesheetRow member={member} />
        </RowGroup>
      )}
      {!isRemoved && !member.purgeAt && (
        <RowGroup>
          <MemberSitesRow member={member} />
          <MemberRoleRow member={member} />
          <EmployeeNumberRow member={member} />
        </RowGroup>
      )}
      {!isRemoved && canManage && (
        <RowGroup>
          <RemoveMemberRow member={member} />
        </RowGroup>
      )}
    </>
  );
}
