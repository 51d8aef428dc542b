import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import { type NotificationTarget, useOpenNotification } from '@/hooks/inbox/use-open-notification';
import { useAdapters } from '@/hooks/use-adapters';

const targetSchema = z
  .union([
    z.object({ id: z.string(), kind: z.string(), subjectType: z.string(), subjectId: z.string() }),
    z.object({ kind: z.literal('long_shift') }),
  ])
  .transform((target) => target as NotificationTarget);

/** Opens the subject of each notification that the user taps outside the app. */
export function useNotificationTaps(): void {
  const { notifications } = useAdapters();
  const openNotification = useEffectEvent(useOpenNotification());

  useEffect(
    () =>
      notifications.watchTaps((data) => {
        const target = targetSchema.safeParse(data).data;
        if (target) {
          // The tap that launched the app is reported before the navigator has finished mounting.
          setTimeout(() => {
            openNotification(target);
          });
        }
      }),
    [notifications],
  );
}
