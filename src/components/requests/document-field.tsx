import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AttachButton } from '@/components/requests/attach-button';
import { DocumentCard } from '@/components/requests/document-card';
import { FieldFrame } from '@/components/ui/field-frame';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import type { AttachmentPicker } from '@/hooks/requests/use-attachment-picker';
import type { FormAttachment } from '@/lib/requests/attachments';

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
        <DocumentCard attachment={value} onChange={onChange} />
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
