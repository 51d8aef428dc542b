import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable } from 'react-native';

import type { FileRead } from '@/api/generated';
import { ImageViewer } from '@/components/files/image-viewer';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAttachment } from '@/hooks/files/use-attachment';
import { useColors } from '@/hooks/use-colors';
import { useHasShortLines } from '@/hooks/use-has-short-lines';

/** A button with the name of `file`, for the inside of a card. */
export function AttachmentRow({ file }: { file: FileRead }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const hasShortLines = useHasShortLines();
  const { source, isDownloading, isViewerOpen, openFile, closeViewer } = useAttachment(file);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('files.open', { name: file.name })}
        aria-busy={isDownloading}
        onPress={openFile}
        className="min-h-11 flex-row items-center gap-2 rounded-tile border border-border px-3 py-2 active:opacity-70"
      >
        {!hasShortLines && <Icon name="attachment" size={18} color="secondary" />}
        <Text variant="control" className="flex-1">
          {file.name}
        </Text>
        {isDownloading ? (
          <ActivityIndicator aria-hidden color={colors.secondary} />
        ) : (
          <Icon name="chevronEnd" color="secondary" />
        )}
      </Pressable>
      {isViewerOpen && <ImageViewer source={source} title={file.name} onClose={closeViewer} />}
    </>
  );
}
