import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AttachmentThumbnail } from '@/components/files/attachment-thumbnail';
import { AttachButton } from '@/components/requests/attach-button';
import { AttachmentUpload } from '@/components/requests/attachment-upload';
import { InlineAction } from '@/components/requests/inline-action';
import { Card } from '@/components/ui/card';
import { Chip, type ChipProps } from '@/components/ui/chip';
import { FieldFrame } from '@/components/ui/field-frame';
import { Text } from '@/components/ui/text';
import type { Receipt } from '@/hooks/requests/use-receipt';
import type { ReceiptStatus } from '@/hooks/requests/use-receipt-reading';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { isUploaded } from '@/lib/requests/attachments';

const STATUS_CHIPS: Record<ReceiptStatus, Pick<ChipProps, 'tone' | 'icon'>> = {
  idle: { tone: 'neutral', icon: 'attachment' },
  reading: { tone: 'info' },
  read: { tone: 'success', icon: 'checkCircle' },
  failed: { tone: 'warning', icon: 'warning' },
};

function ReadingStatus({ status }: { status: ReceiptStatus }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t(`requests.receipt.${status}`);
  useAnnouncement(label);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-1">
        <Chip {...STATUS_CHIPS[status]} label={label} />
        {status === 'reading' && <ActivityIndicator aria-hidden color={colors.info} />}
      </View>
      <Text variant="caption" color="secondary">
        {t(`requests.receipt.${status}Hint`)}
      </Text>
    </View>
  );
}

interface ReceiptFieldProps {
  receipt: Receipt;
  onOpenCamera: () => void;
}

export function ReceiptField({ receipt, onOpenCamera }: ReceiptFieldProps): ReactElement {
  const { t } = useTranslation();
  const { attachment, status, error, completeUpload } = receipt;
  const title = t('requests.receipt.title');
  const isLargeText = useIsLargeText();
  const photoSizeClass = isLargeText ? 'h-[120px]' : 'h-[120px] w-[92px]';
  return (
    <FieldFrame label={title} isLabelHidden error={error}>
      {attachment === null ? (
        <AttachButton
          icon="camera"
          title={t('requests.receipt.add')}
          subtitle={t('requests.receipt.addHint')}
          onPress={onOpenCamera}
        />
      ) : (
        <Card className={isLargeText ? 'gap-3' : 'flex-row items-center gap-4'}>
          {isUploaded(attachment) ? (
            <AttachmentThumbnail file={attachment} title={title} className={photoSizeClass} />
          ) : (
            <View className={`overflow-hidden rounded-tile bg-control ${photoSizeClass}`}>
              <Image
                accessible
                accessibilityLabel={title}
                source={{ uri: attachment.uri }}
                style={StyleSheet.absoluteFill}
              />
            </View>
          )}
          <View className={isLargeText ? undefined : '-mb-2.5 flex-1'}>
            {isUploaded(attachment) ? (
              <ReadingStatus status={status} />
            ) : (
              <AttachmentUpload localFile={attachment} onUploaded={completeUpload} />
            )}
            <InlineAction
              icon="camera"
              label={t('requests.receipt.retake')}
              onPress={onOpenCamera}
            />
          </View>
        </Card>
      )}
    </FieldFrame>
  );
}
