import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileRead } from '@/api/generated';
import { showToast } from '@/components/ui/toast';
import { type FileSource, useFileSource } from '@/hooks/files/use-file-source';
import { useAdapters } from '@/hooks/use-adapters';

interface Attachment {
  source: FileSource;
  isImage: boolean;
  isDownloading: boolean;
  isViewerOpen: boolean;
  openFile: () => void;
  closeViewer: () => void;
}

/** Opens an image in the app's viewer, and hands a PDF to the system, which can display it. */
export function useAttachment(file: FileRead): Attachment {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const source = useFileSource(file.key);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const isImage = file.contentType.startsWith('image/');

  const download = useMutation({
    mutationFn: async () => {
      const { uri: url, headers } = source;
      const { name, contentType: mimeType } = file;
      await files.shareFile(await files.downloadFile({ url, headers, name, mimeType }));
    },
    onError: () => {
      showToast(t('files.openFailed'), 'danger');
    },
  });

  return {
    source,
    isImage,
    isDownloading: download.isPending,
    isViewerOpen,
    openFile: () => {
      if (isImage) {
        setIsViewerOpen(true);
      } else if (!download.isPending) {
        download.mutate();
      }
    },
    closeViewer: () => {
      setIsViewerOpen(false);
    },
  };
}
