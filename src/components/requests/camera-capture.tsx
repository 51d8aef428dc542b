import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Viewfinder } from '@/components/requests/viewfinder';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import type { AttachmentPicker } from '@/hooks/requests/use-attachment-picker';
import { useCameraAccess } from '@/hooks/requests/use-camera-access';
import { ColorScope } from '@/providers/color-scope';

interface CameraCaptureProps {
  title: string;
  hint: string;
  picker: AttachmentPicker;
}

/** A whole screen that takes a photo, and offers the gallery when the camera cannot be used. */
export function CameraCapture({ title, hint, picker }: CameraCaptureProps): ReactElement {
  const { t } = useTranslation();
  const { isGranted, openSettings } = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);

  if (isGranted === false || hasFailed) {
    const cause = hasFailed ? 'unavailable' : 'denied';
    return (
      <StackScreen title={title} backIcon="close">
        <ScrollBody>
          <EmptyState
            icon="camera"
            title={t(`requests.camera.${cause}`)}
            message={t(`requests.camera.${cause}Hint`)}
          />
          <Button
            label={t('requests.camera.chooseFromGallery')}
            icon="gallery"
            isBusy={picker.isPreparing}
            onPress={picker.pickImage}
          />
          {cause === 'denied' && (
            <Button
              label={t('requests.camera.openSettings')}
              variant="secondary"
              onPress={openSettings}
            />
          )}
        </ScrollBody>
      </StackScreen>
    );
  }

  return (
    <ColorScope scheme="dark" className="flex-1">
      <StatusBar style="light" />
      <StackScreen title={title} backIcon="close">
        {isGranted && (
          <Viewfinder
            hint={hint}
            picker={picker}
            onError={() => {
              setHasFailed(true);
            }}
          />
        )}
      </StackScreen>
    </ColorScope>
  );
}
