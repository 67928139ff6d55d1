import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { StoredPhoto } from './StoredPhoto';
import { applyPan, applyPinch, INITIAL_ZOOM } from './zoom';

/** Fills the screen. A pinch zooms the photo and a drag moves it. */
export function ZoomablePhoto({ photoName }: { photoName: string }): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const [photoAspectRatio, setPhotoAspectRatio] = useState(1);
  const viewport = { width, height, photoAspectRatio };
  const zoom = useSharedValue(INITIAL_ZOOM);

  const pinch = Gesture.Pinch().onChange((event) => {
    zoom.set(applyPinch(zoom.get(), event, viewport));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(applyPan(zoom.get(), { x: changeX, y: changeY }, viewport));
    });
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  // On Android, a modal is outside the app's GestureHandlerRootView.
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
        {/* Not transformed, so that the focal point is in screen coordinates. */}
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <StoredPhoto
              photoName={photoName}
              fit="contain"
              allowDownscaling={false}
              onLoad={({ source }) => setPhotoAspectRatio(source.width / source.height)}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
