import { Image, type ImageSource } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ZoomView } from '@/components/files/zoom-view';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';
import { PALETTES } from '@/constants/colors';
import { useAnnouncement } from '@/hooks/use-announcement';
import { ColorScope } from '@/providers/color-scope';

function LoadFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const title = t('common.loadFailed');
  const message = t('files.loadFailedHint');
  useAnnouncement(`${title}. ${message}`);
  return (
    <ScrollBody>
      <EmptyState
        icon="offline"
        title={title}
        message={message}
        action={{ label: t('common.retry'), icon: 'retry', variant: 'secondary', onPress: onRetry }}
      />
    </ScrollBody>
  );
}

interface ImageViewerProps {
  source: ImageSource;
  title: string;
  onClose: () => void;
}

/** Covers the screen with a zoomable image for as long as it is mounted. */
export function ImageViewer({ source, title, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ColorScope scheme="dark" className="flex-1 bg-page">
          <View className="flex-row items-start gap-3 px-5 py-2" style={{ marginTop: insets.top }}>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            <Text
              role="heading"
              variant="rowTitle"
              maxFontSizeMultiplier={1.3}
              className="flex-1 self-center"
            >
              {title}
            </Text>
          </View>
          <View className="flex-1">
            {status === 'loading' && (
              <View className="absolute inset-0 justify-center">
                <ActivityIndicator
                  accessibilityLabel={t('common.loading')}
                  color={PALETTES.dark.secondary}
                />
              </View>
            )}
            {status === 'failed' ? (
              <LoadFailure
                onRetry={() => {
                  setStatus('loading');
                }}
              />
            ) : (
              <ZoomView>
                <Image
                  accessible
                  testID="viewer-image"
                  accessibilityLabel={title}
                  source={source}
                  contentFit="contain"
                  allowDownscaling={false}
                  style={{ flex: 1 }}
                  onLoad={() => {
                    setStatus('loaded');
                  }}
                  onError={() => {
                    setStatus('failed');
                  }}
                />
              </ZoomView>
            )}
          </View>
        </ColorScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
