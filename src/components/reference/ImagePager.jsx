import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { GuideImage } from '../guide/GuideImage';

/** Shows the current one of `images` and its two neighbors. `pager` is from useImagePager. */
export function ImagePager({ images, pager }) {
  const firstIndex = Math.max(pager.index - 1, 0);
  return (
    <GestureDetector gesture={pager.gesture}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={pager.handleLayout}
      >
        {images.slice(firstIndex, pager.index + 2).map(({ id }, offset) => (
          <Page
            key={id}
            imageId={id}
            pageIndex={firstIndex + offset}
            pager={pager}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

function Page({ imageId, pageIndex, pager }) {
  const { position, zoom, frame } = pager;
  const isCurrent = pageIndex === pager.index;
  const { viewportWidth, imageWidth } = frame;

  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.value) * viewportWidth }],
  }));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: zoom.value.x },
      { translateY: zoom.value.y },
      { scale: zoom.value.scale },
    ],
  }));

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, styles.page, pageStyle]}
    >
      <Animated.View style={[{ width: imageWidth }, zoomStyle]}>
        <GuideImage imageId={imageId} style={styles.image} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { borderRadius: 0 },
});
