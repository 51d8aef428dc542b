import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { MIN_SCALE, panZoom, scaleZoom } from '@/lib/zoom';

const ZOOM_STEP = 2;

/** Fills its parent. Zooms its content by pinch, double tap or buttons, and pans it by drag. */
export function ZoomView({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const viewport = { width, height };
  const zoom = useSharedValue({ scale: MIN_SCALE, x: 0, y: 0 });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const animateScale = (factor: number, x: number, y: number): void => {
    'worklet';
    zoom.set(withTiming({ ...scaleZoom(zoom.get(), factor, { x, y }, viewport) }));
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, viewport));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      'worklet';
      const { scale } = zoom.get();
      animateScale(scale > MIN_SCALE ? 0 : ZOOM_STEP, x, y);
    });

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View
          collapsable={false}
          style={{ flex: 1, overflow: 'hidden' }}
          onLayout={(event) => {
            setLayout(event.nativeEvent.layout);
          }}
        >
          <Animated.View style={[{ flex: 1 }, zoomStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <View
        className="absolute flex-row self-center rounded-full bg-control px-1"
        style={{ bottom: insets.bottom + 16 }}
      >
        <IconButton
          icon="zoomOut"
          variant="control"
          label={t('files.zoomOut')}
          onPress={() => {
            animateScale(1 / ZOOM_STEP, width / 2, height / 2);
          }}
        />
        <IconButton
          icon="zoomIn"
          variant="control"
          label={t('files.zoomIn')}
          onPress={() => {
            animateScale(ZOOM_STEP, width / 2, height / 2);
          }}
        />
      </View>
    </>
  );
}
