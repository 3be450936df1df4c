import { Image, StyleSheet, View } from 'react-native';
import { RADII } from '../../config/layout';
import { CONNECTOR_IMAGES } from '../../content/connectorImages';

/** The drawing of a plug face. It is decorative: a ConnectorCard states the pin layout as text. */
export function ConnectorFace({ connector, size }) {
  return (
    <View aria-hidden>
      <Image
        source={CONNECTOR_IMAGES[connector.imageId]}
        style={[styles.image, { width: size, height: size }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: RADII.tile },
});
