import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { LocalFile } from '@/adapters/files';
import { type FileRead, uploadFile } from '@/api/generated';
import { createUploadOptions } from '@/api/uploads';
import { useAdapters } from '@/hooks/use-adapters';
import { useIsOnline } from '@/hooks/use-is-online';

interface AttachmentUpload {
  /** From 0 to 1. */
  fraction: number;
  error: unknown;
  retryUpload: () => void;
}

/** Uploads `localFile` as soon as the phone is online. Unmounting cancels the upload. */
export function useAttachmentUpload(
  localFile: LocalFile,
  onUploaded: (file: FileRead) => void,
): AttachmentUpload {
  const { files } = useAdapters();
  const isOnline = useIsOnline();
  const [fraction, setFraction] = useState(0);
  const [retryCount, setRetryCount] = useState(0);

  const { mutate, error, reset } = useMutation({
    mutationFn: async (signal: AbortSignal) => {
      setFraction(0);
      const options = await createUploadOptions(files, localFile, setFraction);
      return (await uploadFile({ ...options, signal })).data;
    },
  });

  const startUpload = useEffectEvent((signal: AbortSignal) => {
    mutate(signal, { onSuccess: onUploaded });
  });

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    const controller = new AbortController();
    startUpload(controller.signal);
    return () => {
      reset();
      controller.abort();
    };
  }, [localFile.uri, isOnline, retryCount, reset]);

  return {
    fraction,
    error,
    retryUpload: () => {
      setRetryCount((count) => count + 1);
    },
  };
}
