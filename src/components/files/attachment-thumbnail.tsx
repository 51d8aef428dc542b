import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import type { FileRead } from '@/api/generated';
import { ImageViewer } from '@/components/files/image-viewer';
import { Icon } from '@/components/ui/icon';
import { useAttachment } from '@/hooks/files/use-attachment';
import { useColors } from '@/hooks/use-colors';

interface AttachmentThumbnailProps {
  file: FileRead;
  /** Names the file in the viewer and to screen readers. */
  title?: string;
  /** Sets the size. */
  className?: string;
}

export function AttachmentThumbnail({
  file,
  title,
  className = 'h-16 w-14',
}: AttachmentThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const name = title ?? file.name;
  const colors = useColors();
  const { source, isImage, isDownloading, isViewerOpen, openFile, closeViewer } =
    useAttachment(file);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('files.open', { name })}
        aria-busy={isDownloading}
        onPress={openFile}
        className={clsx(
          'items-center justify-center overflow-hidden rounded-tile bg-control active:opacity-70',
          className,
        )}
      >
        {isDownloading ? (
          <ActivityIndicator aria-hidden color={colors.secondary} />
        ) : (
          <Icon name={isImage ? 'gallery' : 'document'} size={24} color="secondary" />
        )}
        {isImage && (
          <Image
            accessibilityLabel=""
            source={source}
            transition={200}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Pressable>
      {isViewerOpen && <ImageViewer source={source} title={name} onClose={closeViewer} />}
    </>
  );
}
