import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AttachmentThumbnail } from '@/components/files/attachment-thumbnail';
import { AttachButton } from '@/components/requests/attach-button';
import { AttachmentUpload } from '@/components/requests/attachment-upload';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { FieldFrame } from '@/components/ui/field-frame';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { AttachmentPicker } from '@/hooks/requests/use-attachment-picker';
import { type FormAttachment, isUploaded } from '@/lib/requests/attachments';

interface DocumentFieldProps {
  value: FormAttachment | null;
  error: string | undefined;
  picker: AttachmentPicker;
  onChange: (value: FormAttachment | null) => void;
  onOpenCamera: () => void;
}

export function DocumentField({
  value,
  error,
  picker,
  onChange,
  onOpenCamera,
}: DocumentFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sources = [
    { icon: 'camera', title: t('requests.camera.takePhoto'), openSource: onOpenCamera },
    {
      icon: 'gallery',
      title: t('requests.camera.chooseFromGallery'),
      openSource: picker.pickImage,
    },
    { icon: 'document', title: t('requests.document.chooseFile'), openSource: picker.pickDocument },
  ] as const;

  return (
    <FieldFrame label={t('requests.document.label')} error={error}>
      {value === null ? (
        <AttachButton
          icon="attachment"
          title={t('requests.document.attach')}
          subtitle={t('requests.document.limits')}
          isBusy={picker.isPreparing}
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetOpen(true);
          }}
        />
      ) : (
        <Card className="flex-row items-start gap-3">
          {isUploaded(value) ? (
            <AttachmentThumbnail file={value} className="size-11" />
          ) : (
            <IconTile icon="document" />
          )}
          <View className="flex-1 gap-1">
            <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
              {value.name}
            </Text>
            {isUploaded(value) ? (
              <Chip
                tone="success"
                icon="checkCircle"
                label={t('requests.document.attached')}
                className="self-start"
              />
            ) : (
              <AttachmentUpload localFile={value} onUploaded={onChange} />
            )}
          </View>
          <IconButton
            icon="delete"
            variant="control"
            label={t('requests.document.remove')}
            onPress={() => {
              onChange(null);
            }}
          />
        </Card>
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => {
          setIsSheetOpen(false);
        }}
        title={t('requests.document.attach')}
      >
        <View>
          {sources.map(({ icon, title, openSource }) => (
            <ListRow
              key={icon}
              title={title}
              leading={<IconTile icon={icon} />}
              onPress={() => {
                setIsSheetOpen(false);
                openSource();
              }}
            />
          ))}
        </View>
      </Sheet>
    </FieldFrame>
  );
}
