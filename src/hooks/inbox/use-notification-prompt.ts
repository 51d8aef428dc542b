import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import { runUnattended } from '@/api/unattended';
import { useClockView } from '@/hooks/clock/use-clock';
import { useNotificationAccess } from '@/hooks/inbox/use-notification-access';
import { useAdapters } from '@/hooks/use-adapters';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { SECOND_MS } from '@/lib/durations';
import { createAccountStore } from '@/stores/account-store';

/** Leaves time to read the punch's verdict first. */
const PROMPT_DELAY_MS = 4 * SECOND_MS;

const usePromptHistory = createAccountStore(
  'notification-prompt',
  1,
  z.object({ hasPrompted: z.boolean() }),
  { hasPrompted: false },
);

/** Asks for the permission once, after the first clock-in, when there is a reminder to schedule. */
export function useNotificationPrompt(): void {
  const { crashReports } = useAdapters();
  const { access, requestAccess } = useNotificationAccess();
  const { hasPrompted } = usePromptHistory();
  const isForeground = useIsForeground();
  const isClockInConfirmed = Boolean(useClockView()?.runningShift?.stored);
  const isDue = access === 'undetermined' && !hasPrompted && isClockInConfirmed && isForeground;

  const showPrompt = useEffectEvent(() => {
    usePromptHistory.setState({ hasPrompted: true });
    runUnattended(requestAccess(), crashReports);
  });

  useEffect(() => {
    const timer = isDue ? setTimeout(showPrompt, PROMPT_DELAY_MS) : undefined;
    return () => {
      clearTimeout(timer);
    };
  }, [isDue]);
}
