import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocalFile } from '@/adapters/files';
import { describeError } from '@/api/errors';
import type { FileRead } from '@/api/generated';
import { InlineAction } from '@/components/requests/inline-action';
import { Chip } from '@/components/ui/chip';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useAttachmentUpload } from '@/hooks/requests/use-attachment-upload';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsOnline } from '@/hooks/use-is-online';

interface AttachmentUploadProps {
  localFile: LocalFile;
  onUploaded: (file: FileRead) => void;
}

/** Uploads `localFile` while it is mounted, and shows the progress or the failure. */
export function AttachmentUpload({ localFile, onUploaded }: AttachmentUploadProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { fraction, error, retryUpload } = useAttachmentUpload(localFile, onUploaded);
  useAnnouncement(error ? `${t('requests.upload.failed')}. ${describeError(error)}` : undefined);

  if (!isOnline) {
    return (
      <View className="items-start gap-1.5">
        <Chip tone="neutral" icon="offline" label={t('requests.upload.waiting')} />
        <Text variant="caption" color="secondary">
          {t('requests.upload.waitingHint')}
        </Text>
      </View>
    );
  }
  if (error) {
    return (
      <View className="items-start gap-1.5">
        <Chip tone="danger" icon="error" label={t('requests.upload.failed')} />
        <Text role="alert" variant="caption" color="danger">
          {describeError(error)}
        </Text>
        <InlineAction icon="retry" label={t('common.retry')} onPress={retryUpload} />
      </View>
    );
  }
  return (
    <View className="gap-3 pb-1">
      <Chip
        tone="info"
        icon="upload"
        label={t('requests.upload.uploading')}
        className="self-start"
      />
      <ProgressBar fraction={fraction} label={t('requests.upload.uploading')} />
    </View>
  );
}
