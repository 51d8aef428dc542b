import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachmentThumbnail } from '@/components/files/attachment-thumbnail';
import { AttachmentUpload } from '@/components/requests/attachment-upload';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { type FormAttachment, isUploaded } from '@/lib/requests/attachments';

interface DocumentCardProps {
  attachment: FormAttachment;
  onChange: (attachment: FormAttachment | null) => void;
}

function DocumentStatus({ attachment, onChange }: DocumentCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <Text variant="rowTitle">{attachment.name}</Text>
      {isUploaded(attachment) ? (
        <Chip
          tone="success"
          icon="checkCircle"
          label={t('requests.document.attached')}
          className="self-start"
        />
      ) : (
        <AttachmentUpload localFile={attachment} onUploaded={onChange} />
      )}
    </View>
  );
}

export function DocumentCard({ attachment, onChange }: DocumentCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const status = <DocumentStatus attachment={attachment} onChange={onChange} />;
  return (
    <Card className="gap-2">
      <View className="flex-row items-start gap-3">
        {isUploaded(attachment) ? (
          <AttachmentThumbnail file={attachment} className="size-11" />
        ) : (
          <IconTile icon="document" />
        )}
        <View className="flex-1">{!isLargeText && status}</View>
        <IconButton
          icon="delete"
          variant="control"
          label={t('requests.document.remove')}
          onPress={() => {
            onChange(null);
          }}
        />
      </View>
      {isLargeText && status}
    </Card>
  );
}
