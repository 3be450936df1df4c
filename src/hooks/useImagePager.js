import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GUIDE_IMAGE_ASPECT_RATIO } from '../content/galleryImages';
import {
  NO_ZOOM,
  fitImage,
  getSwipeTarget,
  panZoom,
  scaleZoom,
} from '../utils/pagerGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: 220 };

/**
 * The state and gestures of an ImagePager. A drag pans a zoomed image, and otherwise turns the page.
 * `position` is the fractional page index; it and `zoom` are shared values.
 */
export function useImagePager({ pageCount, initialIndex }) {
  const windowSize = useWindowDimensions();
  const [viewport, setViewport] = useState(windowSize);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const position = useSharedValue(initialIndex);
  const zoom = useSharedValue(NO_ZOOM);
  const frame = fitImage(viewport, GUIDE_IMAGE_ASPECT_RATIO);

  useAnimatedReaction(
    () => zoom.value.scale > 1,
    (isScaled, wasScaled) => {
      if (isScaled !== Boolean(wasScaled)) {
        scheduleOnRN(setIsZoomed, isScaled);
      }
    },
  );

  function showPage(newIndex) {
    zoom.value = withTiming(NO_ZOOM, TIMING);
    position.value = withTiming(newIndex, TIMING);
    setIndex(newIndex);
  }

  function toggleZoomAt(focus) {
    'worklet';
    zoom.value = withTiming(
      zoom.value.scale > 1
        ? NO_ZOOM
        : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, focus, frame),
      TIMING,
    );
  }

  const pan = Gesture.Pan()
    .withTestId('image-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (zoom.value.scale > 1) {
        zoom.value = panZoom(zoom.value, changeX, changeY, frame);
      } else if (numberOfPointers === 1) {
        position.value -= changeX / frame.viewportWidth;
      }
    })
    .onEnd(({ velocityX }) => {
      const targetIndex =
        zoom.value.scale > 1
          ? index
          : getSwipeTarget({
              index,
              position: position.value,
              velocity: -velocityX / frame.viewportWidth,
              pageCount,
            });
      position.value = withTiming(targetIndex, TIMING);
      scheduleOnRN(setIndex, targetIndex);
    });

  const pinch = Gesture.Pinch()
    .withTestId('image-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.value = scaleZoom(
        zoom.value,
        scaleChange,
        { x: focalX, y: focalY },
        frame,
      );
    });

  const doubleTap = Gesture.Tap()
    .withTestId('image-double-tap')
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => toggleZoomAt({ x, y }));

  return {
    index,
    isZoomed,
    position,
    zoom,
    frame,
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch)),
    showPage,
    toggleZoom: () =>
      toggleZoomAt({ x: viewport.width / 2, y: viewport.height / 2 }),
    handleLayout: event => setViewport(event.nativeEvent.layout),
  };
}
