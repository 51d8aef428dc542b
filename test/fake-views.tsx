import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';

import type { CameraPreviewProps } from '@/adapters/camera';
import type { DateTimePickerProps } from '@/adapters/date-time-picker';

export const PHOTO_URI = 'file:///cache/camera/photo.jpg';

export function FakeCameraPreview({ ref, onReady }: CameraPreviewProps) {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({ takePhoto: async () => PHOTO_URI }));
  return <View testID="camera-preview" />;
}

export function FakeDateTimePicker({ value, onConfirm }: DateTimePickerProps) {
  return <TextInput testID="date-time-picker" value={value} onChangeText={onConfirm} />;
}
