import { Image, StyleSheet, View } from 'react-native';

/** A decorative bundled image that fills the available width up to `width`, at width:height. */
export function Illustration({ source, width, height }) {
  return (
    <View
      aria-hidden
      style={[styles.frame, { maxWidth: width, aspectRatio: width / height }]}
    >
      <Image source={source} resizeMode="contain" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center' },
  image: { width: '100%', height: '100%' },
});
