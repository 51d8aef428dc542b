import { type ReactElement, useState } from 'react';

import { DeletionPendingView } from '@/components/auth/deletion-pending-view';
import { InvitationView } from '@/components/auth/invitation-view';
import { NoInvitationView } from '@/components/auth/no-invitation-view';
import { PasskeyOffer } from '@/components/auth/passkey-offer';
import { useMe } from '@/hooks/account/use-me';

/** The first screen of a signed-in user who is not an active member. */
export function WelcomeScreen(): ReactElement | null {
  const { data: me } = useMe();
  const [selectedInvitationId, setSelectedInvitationId] = useState<string>();
  if (!me) return null;

  const { email, invitations, purgeAt } = me;
  if (purgeAt !== null) return <DeletionPendingView email={email} purgeAt={purgeAt} />;

  const invitation = invitations.find(({ id }) => id === selectedInvitationId) ?? invitations[0];
  return (
    <>
      {invitation ? (
        <InvitationView
          invitations={invitations}
          selectedInvitation={invitation}
          onSelect={setSelectedInvitationId}
        />
      ) : (
        <NoInvitationView email={email} />
      )}
      <PasskeyOffer />
    </>
  );
}
