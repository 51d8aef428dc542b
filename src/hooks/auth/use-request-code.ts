import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestCode } from '@/api/generated';

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (email: string) => requestCode({ body: { email } }) });
}
