import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CameraHandle } from '@/adapters/camera';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { AttachmentPicker } from '@/hooks/requests/use-attachment-picker';
import { useAdapters } from '@/hooks/use-adapters';
import { useColors } from '@/hooks/use-colors';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

interface ViewfinderProps {
  hint: string;
  picker: AttachmentPicker;
  onError: () => void;
}

export function Viewfinder({ hint, picker, onError }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { Preview } = useAdapters().camera;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  function takePhoto(): void {
    if (cameraRef.current) {
      picker.pickPhoto(cameraRef.current.takePhoto);
    }
  }

  return (
    <View className="flex-1 gap-4 px-3 pt-1" style={{ paddingBottom: insets.bottom + 20 }}>
      <View className="flex-1 overflow-hidden rounded-panel bg-card">
        <Preview
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={() => {
            setIsReady(true);
          }}
          onError={onError}
        />
        <View className="pointer-events-none absolute inset-6">
          {CORNER_CLASSES.map((cornerClass) => (
            <View key={cornerClass} className={`absolute size-11 border-accent ${cornerClass}`} />
          ))}
        </View>
      </View>
      <Text variant="paragraph" color="secondary" className="px-2 text-center">
        {hint}
      </Text>
      <View className="flex-row items-center justify-evenly">
        <IconButton
          icon="gallery"
          variant="control"
          label={t('requests.camera.chooseFromGallery')}
          isDisabled={picker.isPreparing}
          onPress={picker.pickImage}
        />
        <Pressable
          role="button"
          aria-label={t('requests.camera.takePhoto')}
          aria-busy={picker.isPreparing}
          disabled={!isReady || picker.isPreparing}
          onPress={takePhoto}
          className="size-20 rounded-full border-4 border-foreground p-1 active:opacity-70"
        >
          <View className="flex-1 items-center justify-center rounded-full bg-accent">
            {picker.isPreparing && <ActivityIndicator aria-hidden color={colors.onAccent} />}
          </View>
        </Pressable>
        <IconButton
          icon={isTorchOn ? 'torch' : 'torchOff'}
          variant={isTorchOn ? 'accent' : 'control'}
          label={t(isTorchOn ? 'requests.camera.turnTorchOff' : 'requests.camera.turnTorchOn')}
          onPress={() => {
            setIsTorchOn(!isTorchOn);
          }}
        />
      </View>
    </View>
  );
}
