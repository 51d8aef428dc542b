import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { LocalFile } from '@/adapters/files';
import { showToast } from '@/components/ui/toast';
import { useAdapters } from '@/hooks/use-adapters';

const MAX_IMAGE_BYTES = 2_000_000;
const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;
const PDF_MIME_TYPE = 'application/pdf';

export interface AttachmentPicker {
  isPreparing: boolean;
  pickImage: () => void;
  pickDocument: () => void;
  /** `takePhoto` resolves to the photo's URI. */
  pickPhoto: (takePhoto: () => Promise<string>) => void;
}

/** Gets a file from the camera or a system picker, and passes it to `onPicked` ready to upload. */
export function useAttachmentPicker(onPicked: (file: LocalFile) => void): AttachmentPicker {
  const { t } = useTranslation();
  const { files } = useAdapters();

  async function prepareFile(file: LocalFile | null): Promise<LocalFile | null> {
    if (!file?.mimeType.startsWith('image/')) {
      return file;
    }
    const image = await files.compressImage(file.uri, MAX_IMAGE_BYTES);
    return { ...image, name: `${file.name.replace(/\.\w+$/, '')}.jpg` };
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (getFile: () => Promise<LocalFile | null>) => getFile(),
    onSuccess: (file) => {
      if (file === null) {
        return;
      }
      if (file.mimeType !== PDF_MIME_TYPE && !file.mimeType.startsWith('image/')) {
        showToast(t('requests.document.wrongType'), 'danger');
      } else if (file.sizeBytes > MAX_DOCUMENT_BYTES) {
        showToast(t('requests.document.tooLarge'), 'danger');
      } else {
        onPicked(file);
      }
    },
    onError: () => {
      showToast(t('requests.upload.unreadable'), 'danger');
    },
  });

  return {
    isPreparing: isPending,
    pickImage: () => {
      mutate(async () => prepareFile(await files.pickImage()));
    },
    pickDocument: () => {
      mutate(async () => prepareFile(await files.pickDocument([PDF_MIME_TYPE, 'image/*'])));
    },
    pickPhoto: (takePhoto) => {
      mutate(async () => files.compressImage(await takePhoto(), MAX_IMAGE_BYTES));
    },
  };
}
