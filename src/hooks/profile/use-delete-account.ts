import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteMe } from '@/api/generated';
import { showToast } from '@/components/ui/toast';
import { useAdapters } from '@/hooks/use-adapters';
import { useFormat } from '@/hooks/use-format';
import { deleteQueuedPunch, usePunchQueue } from '@/stores/punch-queue';
import { endSession } from '@/stores/session-lifecycle';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const { formatDate, getDate } = useFormat();

  return useMutation({
    mutationFn: async () => {
      // Read first: once the token is revoked, any 401 unloads the queue.
      const { punches } = usePunchQueue.getState();
      const { data: deletion } = await deleteMe();
      await endSession(adapters);
      // A sign-out keeps queued punches, but they hold coordinates, which a deletion erases.
      await Promise.all(punches.map((punch) => deleteQueuedPunch(punch.localId)));

      const date = formatDate(getDate(deletion.purgeAt), 'long');
      showToast(t('profile.deletion.scheduled', { date }), 'info');
    },
  });
}
