import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileRead } from '@/api/generated';
import { showToast } from '@/components/ui/toast';
import { type FileSource, useFileSource } from '@/hooks/files/use-file-source';
import { useShareDownload } from '@/hooks/use-share-download';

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
  const shareDownload = useShareDownload();
  const source = useFileSource(file.key);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const isImage = file.contentType.startsWith('image/');

  const download = useMutation({
    mutationFn: () =>
      shareDownload({ path: `/files/${file.key}`, name: file.name, mimeType: file.contentType }),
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
