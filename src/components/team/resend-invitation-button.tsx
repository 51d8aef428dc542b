import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberDetailRead } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useResendInvitation } from '@/hooks/team/use-resend-invitation';

export function ResendInvitationButton({ member }: { member: MemberDetailRead }): ReactElement {
  const { t } = useTranslation();
  const resend = useResendInvitation(member.id);

  return (
    <Button
      label={t('team.member.resend')}
      icon="send"
      isBusy={resend.isPending}
      onPress={() => {
        resend.mutate(undefined, {
          onSuccess: () => {
            showToast(t('team.invite.sent', { email: member.email }));
          },
          onError: showErrorToast,
        });
      }}
    />
  );
}
